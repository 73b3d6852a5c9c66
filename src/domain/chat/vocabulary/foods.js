import { joinPhrases } from '../phrasePatterns.js';

/** What a parent measures out that is not a medicine. */
export const FOOD = joinPhrases(`
  milk, breast ?milk, breast, formula, colostrum, ebm, expressed, powder, feeds?, bottles?, water,
  juice, fluids?, liquids?, aptamil, similac, enfamil, kendamil, sma, hipp, nan, holle, bobbie,
  nutramigen, cow*, foods?, solids?, pur[e]+s?d?, mash*, cereal, rice, porridge, oat*, yogh?urt,
  cheese, butter, oil, fruits?, veg*, banana*, avocado, apple*, pears?, prunes?, berries,
  carrots?, (sweet )?potato*, broccoli, peas, eggs?, peanut*, meat, chicken, fish, bread, toast,
  pasta, salt, sugar, honey, protein, snacks?, ragi, khichdi, dal, ghee, cerelac, lactogen,
  karicare, weetabix, lentils, mango, pumpkin, spinach, tofu, beans, quinoa, hummus, kiwi, melon,
  peach*, \\w+berr(y|ies), grapes, papaya, tomato*, cucumber, salmon, tuna, beef, nuts?, rusks?`);
