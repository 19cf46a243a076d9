/** The library's categories in display order. Their labels are under `library.categories`. */
export const TOPIC_CATEGORIES = {
  general: { icon: "lightbulb-on-outline", color: "primary" },
  cardiovascular: { icon: "heart-pulse", color: "danger" },
  respiratory: { icon: "lungs", color: "vaccination" },
  digestive: { icon: "stomach", color: "hospitalStay" },
  endocrine: { icon: "diabetes", color: "referral" },
  musculoskeletal: { icon: "bone", color: "medicalExpertise" },
  neurological: { icon: "brain", color: "protocol" },
  mentalHealth: { icon: "head-heart-outline", color: "prescription" },
  infections: { icon: "virus-outline", color: "longTermCare" },
  skinAndAllergy: { icon: "flower-pollen-outline", color: "hospitalStay" },
  blood: { icon: "water-outline", color: "danger" },
  urinary: { icon: "cup-water", color: "examination" },
  eyesAndEars: { icon: "eye-outline", color: "prescription" },
  cancer: { icon: "ribbon", color: "referral" },
  pregnancyAndChildren: { icon: "baby-face-outline", color: "medicalExpertise" },
  labTests: { icon: "flask-outline", color: "labResult" },
  vaccines: { icon: "needle", color: "vaccination" },
};

/** Returns `{ name, icon, color }`. A category that a later gateway adds counts as general. */
export const getTopicCategory = (category) => {
  const name = Object.hasOwn(TOPIC_CATEGORIES, category) ? category : "general";
  return { name, ...TOPIC_CATEGORIES[name] };
};
