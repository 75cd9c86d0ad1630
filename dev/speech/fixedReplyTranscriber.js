// Stands in for a speech server: every recording becomes the same sentence.
const TRANSCRIPTS = {
  en: 'Izmir to Bursa, 24 tons at 900 lira a ton.',
  tr: "İzmir'den Bursa'ya 24 ton, tonu 900'den.",
};

export const fixedReplyTranscriber = {
  transcribe: async ({language}) => TRANSCRIPTS[language],
};
