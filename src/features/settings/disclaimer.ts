export const DISCLAIMER =
  'Daresay is a practice tool, not therapy or a substitute for professional care. If fear is making daily life hard, a doctor or therapist is a good person to ask.';
