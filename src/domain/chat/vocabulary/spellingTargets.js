/** A misspelling of one of these, or of a medicine's name, is read as that word. Earlier wins. */
export const SPELLING_TARGETS = `
  wont cant isnt doesnt hasnt didnt baby help much many give gave dose stop stops stopped barely
  hardly struggling difficult trouble refusing refuses refused nothing something anything since
  hours today yesterday suddenly accidentally mistake emergency ambulance hospital
  breathing breathe breath breaths gasping wheezing grunting panting choking choked suffocating
  stuck throat chest ribs nostrils flaring sucking pulling coughing gagging
  blue bluish grey gray purple green pale mottled colour color lips tongue mouth face skin turning
  turned rash spots fade fading glass press pressed swollen swelling hives allergic anaphylaxis
  wake waking asleep rouse sleepy drowsy floppy limp weak dull active lethargic listless lifeless unconscious
  unresponsive responding respond responsive moving fainted collapsed
  seizure seizing convulsing convulsion convulsions twitching jerking shaking fitting stiff rigid
  rolling eyes body head fontanelle soft spot bulging sunken
  crying screaming pitched inconsolable feeding feeds feed eating drinking milk diaper diapers nappy
  nappies urine dehydrated vomit vomiting vomited throwing threw projectile diarrhea
  fever temp temperature thermometer degrees celsius fahrenheit burning
  fell fallen dropped rolled slipped stairs floor banged bumped blood bleeding burned burnt scalded
  boiling straighteners spilled drowning water under swallowed poison battery magnet bleach overdose
  hurt hurting harm shake shook shaken kill myself scared suicidal suicide
  medicine medication antibiotic antibiotics dosage vitamin syrup drops tablets pills
  meningitis jaundice infection eczema pneumonia reflux
  want like drank eaten hard down into less fewer only life three half never very high without
  anymore better morning might instead sick fall thoughts taking throw scream awake neck pain gripe
  suppository sleep formula breast bottle bottles should night naps does bath latch pacifier dummy
  burp routine swaddle settle bassinet tired when what every weeks`;

/** Correct words that are close to a spelling target and must stay as they are. */
export const SIMILAR_VALID_WORDS = `
  abide ashton aspiring bailing banked banned barged bat batter battle battles bay beast blur
  blush breach breeding broiling brunt budging bugging bulking buttery camila camilla cheat chowed
  chowing clarity collapse collapses compulsion conclusion concussion confusion consulting
  conversion dies difficulty don dos dripped drips droning drooped droops drowsing fad faking
  fearing fee feedings fees flaking flaming gauging gay grasping gravel ham hardy hunting hurling
  hut injection jaundiced lump mediation meditation meditations mental metal mich mill mistaken
  moaning moth mowing overdone pal pan pin pinched pitcher planting prison protective response
  responsible reused reusing rose rous sake scare scares scarred scored seep settee shaming
  shaving shipped shoo shrugging skim slapped snipped spelled spelling spo stomped strangling
  stream streaming suckling sulking threat tied tree tuned tuning wan waning wees wheeling
  whizzing won`;
