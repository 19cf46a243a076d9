/** In the order of the Personal record screen. `color` is the name of a theme color. */
export const ENTRY_KINDS = {
  allergy: { icon: "alert-outline", color: "danger" },
  condition: { icon: "clipboard-pulse-outline", color: "referral" },
  bloodGroup: { icon: "water-outline", color: "labResult" },
  emergencyContact: { icon: "account-heart-outline", color: "success" },
  measurement: { icon: "chart-line", color: "primary" },
};

export const BLOOD_GROUPS = ["A+", "A-", "B+", "B-", "AB+", "AB-", "O+", "O-"];

/**
 * An entry stores a preset's key as its `label`. Each unit has the range that the form accepts,
 * which catches a typing error and says nothing about health.
 */
export const MEASUREMENT_PRESETS = {
  weight: { icon: "scale-bathroom", ranges: { kg: [0.2, 650], lb: [0.5, 1400] } },
  height: { icon: "human-male-height", ranges: { cm: [20, 280], in: [8, 110] } },
  bloodPressure: { icon: "heart-pulse", ranges: { mmHg: [20, 350] } },
  pulse: { icon: "pulse", ranges: { bpm: [15, 350] } },
  temperature: { icon: "thermometer", ranges: { "°C": [25, 46], "°F": [77, 115] } },
  glucose: { icon: "diabetes", ranges: { "mmol/L": [0.5, 60], "mg/dL": [9, 1100] } },
};

export const ENTRY_LIMITS = { label: 200, value: 1000, unit: 30 };
