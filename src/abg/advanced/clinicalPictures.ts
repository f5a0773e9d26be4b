import type { Duration } from '../abgCase';
import type { Component } from '../interpretGas';
import type { Oxygenation } from '../oxygenation';

/** Both limits are inclusive. */
export type Limits = readonly [min: number, max: number];

/** What the learner is told. Pictures with different readings share each one. */
interface Presentation {
  readonly history: string;
  /** What `history` says of a respiratory disorder; omitted where it could be acute or chronic. */
  readonly duration?: Duration;
  readonly oxygenPercents: readonly number[];
}

interface ClinicalPicture {
  readonly name: string;
  readonly mechanism: string;
  readonly presentation: Presentation;
  /** The intended reading, the primary disorder first. */
  readonly components: readonly Component[];
  readonly oxygenation: Oxygenation;
  /** Diseased lungs widen the alveolar-arterial gradient. */
  readonly hasLungDisease?: boolean;
  readonly limits: { readonly paco2: Limits; readonly hco3: Limits; readonly gap: Limits };
  /** Set where the sodium is not normal. */
  readonly sodium?: Limits;
}

const DROWSY: Presentation = {
  history: 'Found drowsy and confused at home. Well earlier today.',
  duration: 'acute',
  oxygenPercents: [21],
};
const BREATHLESS: Presentation = {
  history: 'Short of breath for two hours, with a tight chest. Well before that.',
  duration: 'acute',
  oxygenPercents: [21, 28, 35],
};
const FEVERISH: Presentation = {
  history: 'Feverish and unwell. Breathing was normal until this morning, and is now fast.',
  duration: 'acute',
  oxygenPercents: [21, 35, 40],
};
const AFTER_SURGERY: Presentation = {
  history: 'An hour after a long abdominal operation. No lung disease.',
  duration: 'acute',
  oxygenPercents: [21, 28],
};
const VOMITING: Presentation = {
  history: 'Three days of nausea and vomiting, and now very dehydrated.',
  oxygenPercents: [21],
};
const WEAK: Presentation = {
  history: 'Weak and dizzy after a week of stomach upset.',
  oxygenPercents: [21],
};
const TIRED: Presentation = {
  history: 'Tired and short of breath for months, with no recent change.',
  duration: 'chronic',
  oxygenPercents: [21],
};
const KNOWN_COPD: Presentation = {
  history: 'Has had COPD for years, and has been worse since yesterday.',
  oxygenPercents: [21, 24],
};

const NORMAL_GAP: Limits = [8, 12];
const NORMAL_VALUES = { paco2: [37, 43], hco3: [23, 25], gap: NORMAL_GAP } as const;
const ACUTE_HYPERVENTILATION = { paco2: [23, 31], hco3: [20, 23], gap: NORMAL_GAP } as const;
// These two also fit the chronic slopes of 4 and 3.5 that some courses teach.
const CHRONIC_HYPERVENTILATION = { paco2: [25, 30], hco3: [17, 20], gap: NORMAL_GAP } as const;
const CHRONIC_HYPOVENTILATION = { paco2: [58, 64], hco3: [30, 32], gap: NORMAL_GAP } as const;
const BICARBONATE_LOSS = { paco2: [24, 34], hco3: [11, 17], gap: NORMAL_GAP } as const;
/** This also fits 40 + 0.7 × (HCO3 − 24) ± 2, which some courses teach. */
const ACID_LOSS = { paco2: [44, 45], hco3: [31, 33], gap: NORMAL_GAP } as const;

/** The keys are saved with learners' answers, so they must not be renamed or removed. */
const PICTURES = {
  opioidOverdose: {
    name: 'Opioid overdose',
    mechanism: 'Opioids slow the breathing, so CO₂ builds up before the kidneys can respond.',
    presentation: DROWSY,
    components: ['respiratoryAcidosis'],
    oxygenation: 'type2Failure',
    limits: { paco2: [62, 78], hco3: [25, 28], gap: NORMAL_GAP },
  },
  toxicAlcohol: {
    name: 'Ethylene glycol poisoning',
    mechanism: 'The liver turns it into acids, which use up bicarbonate and widen the gap.',
    presentation: DROWSY,
    components: ['raisedGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [16, 26], hco3: [6, 11], gap: [26, 35] },
  },
  salicylates: {
    name: 'Aspirin (salicylate) poisoning',
    mechanism:
      'Aspirin drives the breathing directly, and also makes lactate and ketones build up.',
    presentation: DROWSY,
    components: ['respiratoryAlkalosis', 'raisedGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [18, 23], hco3: [13, 16], gap: [21, 26] },
  },
  lateSalicylates: {
    name: 'Severe aspirin (salicylate) poisoning',
    mechanism:
      'The acidosis now dominates, but aspirin still drives the breathing beyond compensation.',
    presentation: DROWSY,
    components: ['raisedGapAcidosis', 'respiratoryAlkalosis'],
    oxygenation: 'normal',
    limits: { paco2: [10, 16], hco3: [5, 9], gap: [28, 34] },
  },
  seizure: {
    name: 'Just after a seizure',
    mechanism: 'Convulsing muscle makes lactate, and breathing is too shallow to compensate.',
    presentation: DROWSY,
    components: ['raisedGapAcidosis', 'respiratoryAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [36, 44], hco3: [12, 16], gap: [21, 28] },
  },
  hypoglycemia: {
    name: 'Low blood glucose',
    mechanism:
      'It causes confusion without changing the gas. A normal gas does not mean all is well.',
    presentation: DROWSY,
    components: [],
    oxygenation: 'normal',
    limits: NORMAL_VALUES,
  },
  panicAttack: {
    name: 'Panic attack',
    mechanism:
      'Overbreathing blows off CO₂, and the PaO₂ stays up. A pulmonary embolism can give the same gas, so this does not rule one out.',
    presentation: BREATHLESS,
    components: ['respiratoryAlkalosis'],
    oxygenation: 'normal',
    limits: ACUTE_HYPERVENTILATION,
  },
  pulmonaryEmbolism: {
    name: 'Pulmonary embolism',
    mechanism:
      'The clot upsets the match of air to blood flow. Fast breathing lowers the CO₂, yet the PaO₂ stays low.',
    presentation: BREATHLESS,
    components: ['respiratoryAlkalosis'],
    oxygenation: 'hypoxemia',
    hasLungDisease: true,
    limits: ACUTE_HYPERVENTILATION,
  },
  severeAsthma: {
    name: 'Near-fatal asthma',
    mechanism:
      'An attack lowers the PaCO₂ at first. Even a normal one is a danger sign, and a high one means that the breathing is failing.',
    presentation: BREATHLESS,
    components: ['respiratoryAcidosis'],
    oxygenation: 'type2Failure',
    hasLungDisease: true,
    limits: { paco2: [54, 70], hco3: [24, 28], gap: NORMAL_GAP },
  },
  pulmonaryEdema: {
    name: 'Pulmonary oedema with shock',
    mechanism: 'Flooded, tiring lungs retain CO₂, while poorly perfused tissues make lactate.',
    presentation: BREATHLESS,
    components: ['respiratoryAcidosis', 'raisedGapAcidosis'],
    oxygenation: 'type2Failure',
    hasLungDisease: true,
    limits: { paco2: [60, 72], hco3: [18, 19], gap: [20, 22] },
  },
  sepsis: {
    name: 'Sepsis',
    mechanism: 'Inflammation drives the breathing, while lactate uses up bicarbonate.',
    presentation: FEVERISH,
    components: ['respiratoryAlkalosis', 'raisedGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [20, 24], hco3: [14, 16], gap: [21, 25] },
  },
  pneumonia: {
    name: 'Pneumonia',
    mechanism:
      'Blood flows through lung that holds no air. Fast breathing clears CO₂, but cannot make up the oxygen.',
    presentation: FEVERISH,
    components: ['respiratoryAlkalosis'],
    oxygenation: 'type1Failure',
    hasLungDisease: true,
    limits: ACUTE_HYPERVENTILATION,
  },
  pneumoniaWithShock: {
    name: 'Pneumonia with septic shock',
    mechanism: 'Shock makes lactate. The PaCO₂ looks normal only because the breathing is tiring.',
    presentation: FEVERISH,
    components: ['raisedGapAcidosis', 'respiratoryAcidosis'],
    oxygenation: 'type1Failure',
    hasLungDisease: true,
    limits: { paco2: [36, 42], hco3: [12, 16], gap: [21, 28] },
  },
  salineInfusion: {
    name: 'A large volume of saline',
    mechanism: 'Its chloride takes the place of bicarbonate, so the gap stays normal.',
    presentation: AFTER_SURGERY,
    components: ['normalGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [30, 36], hco3: [15, 18], gap: NORMAL_GAP },
  },
  sedationWithSaline: {
    name: 'Lingering anaesthetic, after a lot of saline',
    mechanism:
      'Sedation slows the breathing, and chloride has taken the place of some bicarbonate.',
    presentation: AFTER_SURGERY,
    components: ['respiratoryAcidosis', 'normalGapAcidosis'],
    oxygenation: 'type2Failure',
    limits: { paco2: [62, 70], hco3: [19, 22], gap: NORMAL_GAP },
  },
  gastricSuction: {
    name: 'Nasogastric suction',
    mechanism: 'Draining the stomach for days before surgery has removed acid and chloride.',
    presentation: AFTER_SURGERY,
    components: ['metabolicAlkalosis'],
    oxygenation: 'normal',
    limits: ACID_LOSS,
  },
  routineRecovery: {
    name: 'An uneventful recovery',
    mechanism: 'Breathing and circulation have kept up, so every step is normal.',
    presentation: AFTER_SURGERY,
    components: [],
    oxygenation: 'normal',
    limits: NORMAL_VALUES,
  },
  ketoacidosis: {
    name: 'Diabetic ketoacidosis',
    mechanism: 'Ketones use up bicarbonate and widen the gap. Deep breathing compensates.',
    presentation: VOMITING,
    components: ['raisedGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [16, 29], hco3: [6, 13], gap: [24, 34] },
    sodium: [130, 138],
  },
  ketoacidosisWithVomiting: {
    name: 'Ketoacidosis with heavy vomiting',
    mechanism: 'Ketones widen the gap, while the loss of stomach acid props the bicarbonate up.',
    presentation: VOMITING,
    components: ['raisedGapAcidosis', 'metabolicAlkalosis'],
    oxygenation: 'normal',
    limits: { paco2: [30, 36], hco3: [15, 18], gap: [28, 36] },
    sodium: [132, 140],
  },
  gastricOutletObstruction: {
    name: 'Gastric outlet obstruction',
    mechanism:
      'Vomiting removes acid and chloride, and dehydration makes the kidneys hold on to bicarbonate.',
    presentation: VOMITING,
    components: ['metabolicAlkalosis'],
    oxygenation: 'normal',
    limits: ACID_LOSS,
  },
  hyperemesis: {
    name: 'Severe vomiting in pregnancy',
    mechanism: 'Vomiting removes acid, and progesterone drives the breathing when it should slow.',
    presentation: VOMITING,
    components: ['metabolicAlkalosis', 'respiratoryAlkalosis'],
    oxygenation: 'normal',
    limits: { paco2: [32, 35], hco3: [31, 35], gap: NORMAL_GAP },
    sodium: [131, 137],
  },
  uremiaWithVomiting: {
    name: 'Kidney failure with vomiting',
    mechanism: 'Retained acids and lost stomach acid cancel out. Only the gap gives them away.',
    presentation: VOMITING,
    components: ['raisedGapAcidosis', 'metabolicAlkalosis'],
    oxygenation: 'normal',
    limits: { ...NORMAL_VALUES, gap: [22, 28] },
  },
  alcoholicKetoacidosis: {
    name: 'Alcoholic ketoacidosis with vomiting and withdrawal',
    mechanism: 'Withdrawal drives the breathing, ketones widen the gap, and vomiting removes acid.',
    presentation: FEVERISH,
    components: ['respiratoryAlkalosis', 'raisedGapAcidosis', 'metabolicAlkalosis'],
    oxygenation: 'normal',
    limits: { paco2: [19, 23], hco3: [15, 16], gap: [31, 36] },
  },
  diarrhea: {
    name: 'Diarrhoea',
    mechanism:
      'Bicarbonate is lost from the gut and chloride replaces it, so the gap stays normal.',
    presentation: WEAK,
    components: ['normalGapAcidosis'],
    oxygenation: 'normal',
    limits: BICARBONATE_LOSS,
  },
  diarrheaWithShock: {
    name: 'Diarrhoea with shock',
    mechanism: 'The gut loses bicarbonate, and lactate from poor perfusion uses up more.',
    presentation: WEAK,
    components: ['raisedGapAcidosis', 'normalGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [16, 24], hco3: [6, 10], gap: [19, 23] },
  },
  kidneyInjury: {
    name: 'Acute kidney injury',
    mechanism: 'Failing kidneys retain acids, with sulfate and phosphate that widen the gap.',
    presentation: WEAK,
    components: ['raisedGapAcidosis'],
    oxygenation: 'normal',
    limits: { paco2: [26, 34], hco3: [13, 17], gap: [20, 26] },
  },
  vomitingWithShock: {
    name: 'Prolonged vomiting with shock',
    mechanism:
      'Losing stomach acid raises the bicarbonate, which hides the lactic acidosis of poor perfusion.',
    presentation: WEAK,
    components: ['metabolicAlkalosis', 'raisedGapAcidosis'],
    oxygenation: 'normal',
    limits: { ...ACID_LOSS, gap: [22, 27] },
  },
  stableCopd: {
    name: 'Severe, stable COPD',
    mechanism: 'CO₂ has been high for so long that the kidneys have retained bicarbonate to match.',
    presentation: TIRED,
    components: ['respiratoryAcidosis'],
    oxygenation: 'type2Failure',
    hasLungDisease: true,
    limits: CHRONIC_HYPOVENTILATION,
  },
  pulmonaryFibrosis: {
    name: 'Pulmonary fibrosis',
    mechanism: 'Stiff lungs and low oxygen keep the breathing fast, and the kidneys have adapted.',
    presentation: TIRED,
    components: ['respiratoryAlkalosis'],
    oxygenation: 'hypoxemia',
    hasLungDisease: true,
    limits: CHRONIC_HYPERVENTILATION,
  },
  cirrhosis: {
    name: 'Cirrhosis',
    mechanism: 'Liver disease drives the breathing, and the kidneys have let bicarbonate go.',
    presentation: TIRED,
    components: ['respiratoryAlkalosis'],
    oxygenation: 'normal',
    limits: CHRONIC_HYPERVENTILATION,
    sodium: [130, 137],
  },
  renalTubularAcidosis: {
    name: 'Renal tubular acidosis',
    mechanism:
      'The tubules fail to excrete acid or to keep bicarbonate, and chloride rises instead.',
    presentation: TIRED,
    components: ['normalGapAcidosis'],
    oxygenation: 'normal',
    limits: BICARBONATE_LOSS,
  },
  heartFailureWithDiuretic: {
    name: 'Heart failure, on a loop diuretic',
    mechanism: 'The diuretic wastes chloride and acid, and congested lungs lower the PaO₂.',
    presentation: TIRED,
    components: ['metabolicAlkalosis'],
    oxygenation: 'hypoxemia',
    hasLungDisease: true,
    limits: ACID_LOSS,
  },
  copdFlare: {
    name: 'A COPD flare',
    mechanism: 'CO₂ has risen above its usual high level, and the kidneys have not caught up.',
    presentation: KNOWN_COPD,
    components: ['respiratoryAcidosis'],
    oxygenation: 'type2Failure',
    hasLungDisease: true,
    limits: { paco2: [70, 84], hco3: [31, 33], gap: NORMAL_GAP },
  },
  copdWithDiuretic: {
    name: 'COPD, on a diuretic',
    mechanism: 'The lungs retain CO₂, and the diuretic lifts bicarbonate beyond compensation.',
    presentation: KNOWN_COPD,
    components: ['metabolicAlkalosis', 'respiratoryAcidosis'],
    oxygenation: 'type2Failure',
    hasLungDisease: true,
    limits: { paco2: [58, 62], hco3: [42, 45], gap: NORMAL_GAP },
  },
  copdWithoutRetention: {
    name: 'COPD with a chest infection',
    mechanism:
      'Oxygen transfer has worsened, but CO₂ is still cleared. Not everyone with COPD retains it.',
    presentation: KNOWN_COPD,
    components: [],
    oxygenation: 'type1Failure',
    hasLungDisease: true,
    limits: NORMAL_VALUES,
  },
} as const satisfies Record<string, ClinicalPicture>;

export type PictureId = keyof typeof PICTURES;

export const PICTURE_IDS = Object.keys(PICTURES) as readonly PictureId[];

export function getPicture(pictureId: PictureId): ClinicalPicture {
  return PICTURES[pictureId];
}
