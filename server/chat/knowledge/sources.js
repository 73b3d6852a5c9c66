/** The pages on which the passages are based. */
export const SOURCES = {
  breastfeedingPatterns: {
    publisher: 'Berkshire Healthcare NHS',
    url: 'https://cypf.berkshirehealthcare.nhs.uk/health-and-development/your-baby-and-you/breastfeeding/',
  },
  breastfeedingLatch: {
    publisher: 'South Tees Hospitals NHS',
    url: 'https://southtees.nhs.uk/?p=48602',
  },
  formulaQuestions: {
    publisher: 'NHS',
    url: 'http://www.nhs.uk/Conditions/pregnancy-and-baby/Pages/infant-formula-questions.aspx',
  },
  formulaPreparation: {
    publisher: 'Nottinghamshire Healthcare NHS',
    url: 'https://www.nottinghamshirehealthcare.nhs.uk/bis-formula-feeding',
  },
  bottleFeeding: {
    publisher: 'NHS Suffolk and North East Essex',
    url: 'https://flipbooks.gs-cdn.co.uk/snee-maternity-transformation-program/after-birth/33',
  },
  feedingCues: {
    publisher: 'Cambridgeshire Community Services NHS',
    url: 'https://www.cambscommunityservices.nhs.uk/Bedfordshire/services/health-visiting/antenatal/bump-birth-and-baby-translations',
  },
  reflux: {
    publisher: 'NHS Healthier Together',
    url: 'https://frimley-healthiertogether.nhs.uk/national/worried-your-baby-unwell-under-3-months/my-baby-vomiting',
  },
  solids: {
    publisher: 'World Health Organization',
    url: 'https://www.who.int/news-room/questions-and-answers/item/child-health-and-development',
  },
  sleepNeeds: {
    publisher: 'NHS Healthier Together',
    url: 'https://www.what0-18.nhs.uk/parentscarers/sleep',
  },
  nightWaking: {
    publisher: 'NHS Healthier Together',
    url: 'https://www.nenc-healthiertogether.nhs.uk/parentscarers/keeping-your-child-safe-and-healthy/sleep',
  },
  earlySleep: {
    publisher: 'Just One Norfolk NHS',
    url: 'https://justonenorfolk.nhs.uk/child-development-additional-needs/behaviour-sleep/baby-s-sleep/',
  },
  safeSleep: {
    publisher: 'Milton Keynes University Hospital NHS',
    url: 'https://www.mkuh.nhs.uk/maternity-services/your-pregnancy-journey/postnatal-care/reducing-the-risk-of-sudden-infant-death-syndrome',
  },
  backToSleep: {
    publisher: 'Wirral University Teaching Hospital NHS',
    url: 'https://wuth.nhs.uk/maternity-services/going-home-advice/back-to-sleep/',
  },
  slingsAndCarSeats: {
    publisher: 'Mid Yorkshire NHS',
    url: 'https://www.midyorks.nhs.uk/safer-sleep-for-babies',
  },
  copingWithCrying: {
    publisher: 'Brighton and Sussex University Hospitals NHS',
    url: 'https://www.bsuh.nhs.uk/maternity/you-and-your-baby/support-at-home/coping-with-crying/',
  },
  crying: {
    publisher: 'NHS Healthier Together',
    url: 'https://www.what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-crying-excessively',
  },
  colic: {
    publisher: 'NHS Healthier Together',
    url: 'https://www.what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/colic-in-infants',
  },
  teething: {
    publisher: 'Just One Norfolk NHS',
    url: 'https://www.justonenorfolk.nhs.uk/healthylifestyles/teeth-and-toothbrushing/teething',
  },
  closeness: {
    publisher: 'Bradford Teaching Hospitals NHS',
    url: 'https://www.bradfordhospitals.nhs.uk/parent-education-modules/caring-for-baby',
  },
  diaperContents: {
    publisher: 'Kent and Medway NHS',
    url: 'https://www.kentandmedwaylms.nhs.uk/after-birth/caring-my-baby/whats-nappy',
  },
  diaperRash: {
    publisher: 'NHS Healthier Together',
    url: 'https://wyhealthiertogether.nhs.uk/parentscarers/my-baby-under-3-months/nappy-rash',
  },
};
