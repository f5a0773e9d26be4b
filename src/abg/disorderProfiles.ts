import type { PrimaryDisorder } from './abgCase';

interface DisorderProfile {
  readonly pattern: string;
  readonly mechanism: string;
  readonly causes: readonly string[];
}

export const DISORDER_PROFILES: Readonly<Record<PrimaryDisorder, DisorderProfile>> = {
  respiratoryAcidosis: {
    pattern: 'pH down, PaCO₂ up',
    mechanism:
      'Too little ventilation lets CO₂ build up. The kidneys compensate over days, by holding on to bicarbonate.',
    causes: [
      'COPD, or life-threatening asthma',
      'Opioids and sedatives',
      'Head injury',
      'Weak breathing muscles, as in myasthenia gravis or Guillain-Barré syndrome',
      'Chest wall injury',
    ],
  },
  respiratoryAlkalosis: {
    pattern: 'pH up, PaCO₂ down',
    mechanism:
      'Too much ventilation blows off CO₂. The kidneys compensate over days, by letting bicarbonate go.',
    causes: [
      'Anxiety or pain',
      'Hypoxaemia, as in pulmonary embolism or pneumonia',
      'Too much mechanical ventilation',
      'Fever or early sepsis',
      'Pregnancy',
      'Early aspirin poisoning',
    ],
  },
  metabolicAcidosis: {
    pattern: 'pH down, HCO₃⁻ down',
    mechanism:
      'Acid builds up, or bicarbonate is lost. The lungs start to compensate within minutes, with deeper, faster breaths.',
    causes: [
      'Diabetic ketoacidosis',
      'Lactic acidosis, as in shock',
      'Kidney failure',
      'Prolonged diarrhoea',
      'Poisoning with aspirin, methanol or ethylene glycol',
    ],
  },
  metabolicAlkalosis: {
    pattern: 'pH up, HCO₃⁻ up',
    mechanism:
      'Acid is lost, or bicarbonate builds up. The lungs compensate with slower, shallower breaths, which hold on to CO₂.',
    causes: [
      'Vomiting or nasogastric suction',
      'Loop and thiazide diuretics',
      'Low potassium',
      'Too much aldosterone',
      'Too much bicarbonate or antacid',
    ],
  },
};
