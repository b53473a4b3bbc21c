/** An observation ends this long after its violation code's `observationMinutes` have passed. */
export const OBSERVATION_EXPIRY_MINUTES = 60;
