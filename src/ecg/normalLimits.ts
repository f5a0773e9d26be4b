/** Adult limits. A value equal to a MIN_ or MAX_ limit is inside the range that it names. */
export const MIN_NORMAL_BPM = 60;
export const MAX_NORMAL_BPM = 100;
export const MIN_NORMAL_PR_MS = 120;
export const MAX_NORMAL_PR_MS = 200;
export const MIN_WIDE_QRS_MS = 120;
export const MIN_NORMAL_QTC_MS = 350;
export const MAX_NORMAL_QTC_MS = { men: 440, women: 460 } as const;
/** Above this, the risk of torsades climbs. */
export const HIGH_RISK_QTC_MS = 500;
