import { STEP } from './session.js';

/** The "How to assess" text of each assessment step. */
export const ASSESSMENT_GUIDANCE = {
  [STEP.skinType]: [
    'Skin type describes oil, not water. Dehydration can affect any type, and is rated in step 5.',
    'Ask about a typical day without products, then look at cleansed skin under the lamp. Compare the T-zone (forehead, nose and chin) with the cheeks.',
  ],
  [STEP.fitzpatrick]: [
    'Ask how untanned, unprotected skin reacts to sun. On deep skin, a burn may be tenderness or irritation rather than redness.',
    'The questionnaire was designed for light skin, and its two habit questions can shift the total by a whole type. Trust your judgment over the score. Every type needs sunscreen.',
  ],
  [STEP.pores]: [
    'Examine cleansed, dry skin under the magnifying lamp, without stretching it. Pick the shape that most pores in the zone have.',
    'Round, open pores point to oil. Teardrops, mostly on the cheeks, point to lost elasticity or dehydration. Plugs and bumps are congestion.',
  ],
  [STEP.conditions]: [
    'Rate what you see today. To check dehydration, lift the skin of the cheek gently and watch for crinkles.',
    'On deep skin, irritation may look violet or darker instead of red, so ask about heat and stinging.',
    'Observe and refer, never diagnose. Cysts, scarring, sores that do not heal, and changing or bleeding spots need a physician.',
  ],
};
