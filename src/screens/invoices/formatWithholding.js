export const formatWithholding = numerator => `${numerator}/10`;
