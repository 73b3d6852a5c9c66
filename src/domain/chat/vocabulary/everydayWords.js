/** The uninflected words of ordinary questions. They are neither misspellings nor unfamiliar. */
export const EVERYDAY_WORDS = `
  abdomen able abnormal about above abroad accept across act active activity actual adapt add
  adjust adorable adult advice advise affect afraid after afternoon afterwards again against age
  ago agree ahead aid aim air airport alarm alert all allergy allow almost alone along already
  alright also although always amazing among amount and angry ankle annoy another answer
  antibiotics anxious any anybody anymore anyone anything anyway anywhere apart app appear
  appetite apple appointment approach aptamil arch are area arent argue arm armpit around arrive
  arvo ask asleep ate attach attention aunt auntie autumn available average avocado avoid awake
  aware away awful awkward baby babysitter back bad bag bake balance bald ball banana band bangs
  bare base basic basket bassinet batch bath bathe bathroom beach beans bear beat beautiful became
  because become bed bedroom bedshare bedside bedtime beef been before began begin behave behind
  being believe bell belly below belt bend benefit berries beside best better between bib bicycle
  big bike bin binky bird birth birthday birthmark bit bite black blanket bleeding blend blind
  blister block blow blowout blue blueberry board boat bob bobbie body boil bond bone boob booger
  book boost bore born borrow both bottle bottom bought bounce bow bowl box boy bra brain brand
  bread break breakfast breast breastfed breastfeed breastmilk breath breathable breathe brief
  bright bring broccoli broke brother brought brown brush bubble buggy build bum bumper bumps
  bunch bunny burn burnt burp burpy bury bus busy but butt button buy cafe caffeine cake call calm
  calories came camp can candle cant cap car card care careful carpet carrots carry case cat catch
  catnap caught cause ceiling centile cereal cerelac certain chair chance change chart chat chatty
  cheap check cheek cheese cheesy chest chew chicken child children chill chilly chin chocolate
  choice choke choose chose christmas chubby chunky class clean clear cliff climb clingy clip
  clock close cloth cluster coat coconut coffee cold colic colicky color colostrum colour comb
  combine come comfort comfortable comfy common compare complete concern confuse congested
  congestion consider constant constipated constipation contact content continue control coo cook
  cool cope cord corner correct cosleep cost cosy cot cotton couch cough could count country
  couple course cousin cover cow cozy cracked cradle cranky crawl crazy cream crease creche crib
  cross crusty cry cucumber cuddle cuddly cue cup curious curl curly current curtain cut cute
  cycle dad daddy dairy dal dance dark date daughter dawn day daycare daylight daytime dead deal
  dear decide deep degree dehydrated delay demand depend describe destroying detail develop
  development diaper diarrhea did didnt diet differ difference different difficult digest dim
  dimple dinner direct dirty distract disturb dock doctor does doesnt dog doing done dont door
  dose double doula down doze drank draw dreadful dream dreamfeed dress dribble drift drink drive
  drool drooly drop drowning drowsy drunk dry due dummy during dust dying each ear earache earlier
  earwax ease easy eat eaten ebm eczema edge effect eggs eight either elbow else emergency empty
  encourage end energy enfamil engorged enjoy enough entertain entire environment equal especially
  even evenings eventually ever every everybody everyone everything everywhere exact example
  except excite exclusive exercise exhaust expect expensive experience explain explosive express
  extra eye eyebrow eyelash eyelid fabric face fact fade failing fair fall fallen family fan far
  fart fast fat father favorite favourite fed feed feel feelings feet fell felt ferber fever few
  fidget fidgety fight figure fill final find fine finger fingernail finish firm first fish fists
  fit five fix flail flaky flap flat flavour flight floor floppy flow fluff fluids fly focus fold
  follow fontanelle food foot for force forehead forget forgot form formula forward found four
  free freeze frequent fresh friday fridge friend from front frown frozen fruits frustrate full
  fun funny further fuss fussiness fussy gagging gags gain game gap garden gas gassy gave gel
  general gentle gently get ghee gift giggle giggly girl give given glad glass goes going gone
  gonna good goopy got gotten grab gradual gram grandma grandpa grandparent granny grapes gray
  great green grew grey grip grizzle grizzly groin group grow grown growth grumpy grunt grunty
  guess guest guide guilty gulp gum gummy gunky gurgle gym habit had hair hairy half hall hand
  handle hang happen happy hard harm has hasnt hat hate have havent hazards head headbutt heal
  health healthy hear heard heart heat heavy heel height held hello help her here herself hes hey
  hiccough hiccup hide high him himself hip hipp hire his hit hmm hold hole holiday holle home
  honest honey hood hoover hope hormone horrible hospital hot hotel hour house how however hrs hug
  huge hum humid humidifier hummus hunger hungry hurry hurt husband ice idea ideal idk ignore
  imagine important impossible improve inch include increase indoor inside instead interest into
  introduce iron isnt issue itch itchy item its itself ive jab jacket jar jaw jerk job join
  journey joy juice jump just karicare keen keep kendamil kept key khichdi kick kid kill kilo kind
  kinda kiss kit kitchen kiwi knee knew knocked know known lack lactation lactogen lady laid lamp
  land lap large last latch late laugh laundry law lay layers lazy lbs lead leak lean leap learn
  least leave left leg length lentils less let letdown level lick lid lie life lift light like
  limb limit limp line link lint lip liquids list listen little live load local log lol long look
  loose lose loss lost lot lotion loud love lovey low luck lullaby lunch lying machine mad made
  main make mama man manage mango many mark mash massage mat match maternity mattress may maybe
  meal mean meant measure meat medicine meet melon mention mesh mess messy method mid middle
  midnight midwife might mild milestone milk milky mind mine minute mirror miss mitten mix mobile
  moisturiser moisturizer mom moment mommy monday money monitor month mood more morning moro moses
  most mother motion mouth move movie much mum mummy murder muscle music muslin must mustard
  myself nail naked name nan nanny nap nappy natural navel near neck need needle neighbor
  neighbour neither nervous nest never new newborn next nice nicu night nighttime nine nipple
  nobody nod noise noisy none nonstop noon nor normal nose nostril nosy not note nothing notice
  now number nurse nursery nutramigen nuts nuzzle oat obvious occasional odd off office often oil
  ointment okay old once one onesie onto open option orange order organic other otherwise ought
  ounce our out outdoor outfit outgrow output outside over overall overfeed overheat overnight
  overstimulate overtired overwhelm own pace paci pacifier pack pad paediatrician page pain paint
  pair pajamas palm pant papaya paper parent park part partner party pass past pasta pat pattern
  pause pay peace peach peak peanut pears peas pediatrician pee peel people per percentile perfect
  perhaps period permanent person pet phase phone photo pick picture piece pillow pink pitched
  place plain plan plane plastic play playmat please plenty pls plus plz point poo pool poop poor
  pop porridge portion position possible post postpartum pot potato pour powder practice practise
  pram preemie prefer pregnant premature prepare present pretty prevent previous price pride
  probably problem process product proof proper protect protein prunes pull pulse pump pumpkin
  pure puree purple purpose push put pyjamas quality quantity quarter question quick quiet quinoa
  quit quite quivers ragi rain raise ran random range rare rash raspberry rate rather rattle reach
  read ready real realise realize reason reassurance recent recommend record rectal red reduce
  reflex reflux refuse regression regular reheat relax relieve rely remember remind remove repeat
  replace resettle resist responding rest restless result return rhythm rib rice rid ride right
  ring rinse rise risk road rock roll room root rough round routine row rub rule run runny rush
  rusks sack sad safe safety said salmon salt same sat saturday save saw say scalp scared scary
  schedule school scoop scratch scream screen scrunch season seat second see seedy seem seen self
  sell send sense sensitive sent separate serious serve session set settle setup seven several
  shade shake shall shampoo shape share she sheet shift shirt shiver shoe shook shop short shot
  should shout show shriek shush shut shy sibling side sign silly similac similar simple since
  sing single sink sip sippy sister sit six size skin skinny skip skull sleep sleepsuit sleepy
  sleeve slept slight sling slip slow sma small smell smelly smile smiley smooth snack sneeze snoo
  snooze snore snot snotty snow snuffly snug snuggle soak soap sock sofa soft solid some somebody
  somehow someone something sometimes somewhere son song soon soothe sore sorry sort sound sour
  space spat speak special speed spend spent spicy spill spinach spine spit splash split splutters
  spoil spoke spoon spot spotty spray spring spurt sputters squeak squeal squirm squirmy stage
  stain stair stand stare start startle state stay steady step sterilise sterilize stick sticky
  stiff still stimulate stir stomach stop store story straight straighten strain strange strap
  strawberry street stress stretch strict stroke stroller strong struggle stuff stuffy stump style
  such suck sudden suffocation sugar suggest suit summarise summarize summary summer sun sunday
  sunny sunscreen super supplement supply support suppose sure surface surprise suspension swaddle
  swallow swap sway sweat sweaty sweet swim swing swirl switch swollen table tablet take taken
  talk tall tap taste tbh tea teach team tear tearful teaspoon teat teddy teeth teethe tell temp
  temperature ten tend term terrible terrified test testicle text than thank that the their them
  themselves then there thermometer these they theyre thick thigh thin things think third thirsty
  this those though thought three threw throat through throughout throw thrush thumb thursday thx
  tidy tight till time tiny tip tire toast today toddler toe toenail tofu tog together told tomato
  tomorrow tongue tonight too took tooth top tot total touch tough toward towel town toy track
  train transfer transition travel treat trick tricky trim trip trouble true trust try tsp tub
  tuck tuesday tummy tuna turn twelve twenty twice twin twitches two type typical umbilical umm
  uncle uncomfortable under understand unhappy unless unnatural unsettled until unusual upon
  upright upset upstairs use useful useless usual vacation vaccination vaccine vacuum vary veg
  vegetable veggie vein very vest video visit visitor voice volume vomit wait wake wakeful walk
  wall wanna want warm was wash wasnt waste watch water watery wave wax way wean wear weather
  wedding wednesday week weekend weetabix weigh weight weird welcome well went were wet what
  whatever when whenever where whether which while whine whinge white who whole whose why wide
  wife wiggle wiggly wild will win wind window windy wine winter wipe wish witching with within
  without wits wobbly woke woken woman wonder wont wool word wore work world worn worry worse
  worst worth would wrap wriggle wriggly wrinkly wrist write wrong yawn yeah year yell yellow yes
  yesterday yet yoghurt yogurt you young your youre yourself zip`;
