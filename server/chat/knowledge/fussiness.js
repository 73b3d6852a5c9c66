import { SOURCES } from './sources.js';

export const FUSSINESS_PASSAGES = [
  {
    title: 'Why babies cry',
    keywords: 'cry, cries, crying, fuss*, cranky, unsettled, evenings?, witching, scream*',
    text: 'Crying is at its height between 2 weeks and 4 months, as a normal part of development. Hunger and a wet or dirty diaper are the most common reasons, so check those first.',
    source: SOURCES.crying,
  },
  {
    title: 'Soothing',
    keywords: 'sooth*, calm*, settl*, comfort*, rock*, cry, cries, crying, fuss*',
    text: 'If your baby is fed and clean, try a cuddle, gentle rocking, singing, or a walk in the sling or stroller. If the crying seems unusual for your baby, talk to your doctor.',
    source: SOURCES.copingWithCrying,
  },
  {
    title: 'Colic',
    keywords: 'colic*, purple crying',
    text: 'Up to 1 in 5 healthy babies cry often and for long stretches, which is called colic. It starts at a few weeks old and is usually over by 4 months, or 6 at the latest. See a doctor if the pattern changes suddenly, or comes with a fever, forceful vomiting or watery poop.',
    source: SOURCES.colic,
  },
  {
    title: 'Teething',
    keywords: 'teeth*, tooth, gums, drool*, dribbl*, chew*',
    text: 'First teeth usually arrive near 6 months, sometimes with drool, red cheeks and a lot of chewing. Offer a teether from the fridge, not the freezer, or rub the gums with a clean finger. If your baby seems ill, don’t put it down to teeth.',
    source: SOURCES.teething,
  },
  {
    title: 'Wanting to be held',
    keywords: 'spoil*, held, hold*, cling*, bond*, skin to skin, put ~ down, play*, smil*',
    text: 'New babies need to be close to you, and no amount of holding spoils them. Skin-to-skin contact calms you both, and your face and voice teach more than any toy.',
    source: SOURCES.closeness,
  },
  {
    title: 'Taking a break',
    keywords:
      'overwhelm*, exhaust*, cop(e|ing), break, stress*, frustrat*, annoyed, failing, (burnt|burned) out, i am (so )?tired',
    text: 'Caring for a crying baby on little sleep is hard. When it gets too much, put your baby somewhere safe, take a few slow breaths in another room, and go back when you feel calmer. Ask someone to take over for a while. Never shake a baby.',
    source: SOURCES.copingWithCrying,
  },
];
