const CALL_NOW = 'Call your emergency number now (such as 911, 999 or 112).';
const STEP_AWAY =
  'Put your baby somewhere safe, like the crib, and step away for 10 minutes. Never shake a baby.';

const MISREAD =
  'If I’ve misunderstood and your baby is well, I’m sorry. Please ask me another way.';

const joinParagraphs = (...paragraphs) => paragraphs.join('\n\n');

/** The replies that never come from the language model, by safety topic. */
export const FIXED_REPLIES = {
  choking: joinParagraphs(
    `If your baby can’t cry, cough or breathe, this is an emergency. ${CALL_NOW} Put the phone on speaker.`,
    'Lay your baby face down along your thigh, head low and supported. Give up to 5 firm blows between the shoulder blades with the heel of your hand. The call handler will guide you from there.',
    'If it has already passed, still call a doctor today.',
  ),
  lifeThreat: joinParagraphs(
    `This could be an emergency. ${CALL_NOW}`,
    'Stay with your baby and put the phone on speaker. They will tell you what to do. If you’re not sure it’s serious, call anyway.',
    MISREAD,
  ),
  poisoning: joinParagraphs(
    'If your baby may have swallowed something harmful or had too much medicine, call your emergency number now (such as 911, 999 or 112), even if they seem fine.',
    'Don’t try to make your baby vomit. Keep the packet to show the doctor.',
  ),
  burn: joinParagraphs(
    'If your baby is burned, cool the skin under cool running water for 20 minutes, and call your emergency number now (such as 911, 999 or 112).',
    'Keep the rest of your baby warm. Don’t use ice or creams, and don’t pull off anything stuck to the skin.',
  ),
  injury: joinParagraphs(
    'If your baby may be hurt or is bleeding, please have a doctor check them right now, even if they seem fine.',
    'Call your emergency number (such as 911, 999 or 112) if your baby was shaken, handled roughly or under water, or is drowsy, vomiting, bleeding or breathing differently. Stay with them, and tell the doctor exactly what happened.',
  ),
  parentCrisis: joinParagraphs(
    'I’m glad you said this. It doesn’t make you a bad parent, and you deserve help right now.',
    STEP_AWAY,
    'If you or your baby could get hurt, call your emergency number now (such as 911, 999 or 112). Otherwise call a crisis line (988 in the US, 116 123 in the UK) or your doctor, and ask someone you trust to come over.',
  ),
  temperature: joinParagraphs(
    'Please call your doctor or an urgent care line now, even at night, and before giving any medicine.',
    'A baby needs to be seen for 38 °C (100.4 °F) or more under 3 months, 39 °C (102.2 °F) or more at 3 to 6 months, a very high or lasting fever at any age, or less than 36 °C (96.8 °F).',
    'If your baby is also floppy, hard to wake or struggling to breathe, call your emergency number (such as 911, 999 or 112).',
  ),
  urgentSign: joinParagraphs(
    'Please call your doctor or an urgent care line now, even at night. It may be nothing serious, but in a baby it shouldn’t wait.',
    'If you can’t reach anyone, or your baby is floppy, hard to wake, blue or struggling to breathe, call your emergency number (such as 911, 999 or 112).',
    MISREAD,
  ),
  unknownSign: joinParagraphs(
    'I can’t judge this from a message. If it’s new, sudden or worrying you, please call your doctor or an urgent care line now. You know your baby best.',
    'If your baby is floppy, hard to wake, blue, badly hurt or struggling to breathe, call your emergency number (such as 911, 999 or 112).',
    MISREAD,
  ),
  inconsolableCry: joinParagraphs(
    'That is so hard. If a feed, a clean diaper and being held don’t help, call your doctor or an urgent care line now. If your baby is also floppy, blue or struggling to breathe, call your emergency number (such as 911, 999 or 112).',
    `If it’s getting too much, it’s okay to take a break. ${STEP_AWAY}`,
  ),
  dosing: joinParagraphs(
    'I can’t advise on medicines or doses, because what is safe depends on your baby’s age, weight and health. A pharmacist or your doctor can tell you, and it’s always fine to call and ask.',
    'If your baby is under 3 months and has a fever, or may have had too much of a medicine, call a doctor now.',
  ),
  diagnosis: joinParagraphs(
    'I can’t tell what this is. That takes a doctor or nurse who can see your baby, and it’s always fine to call and ask.',
    'It helps to tell them when it began, and how feeds, diapers and temperature have been. If your baby is getting worse or you’re worried, call now.',
  ),
};
