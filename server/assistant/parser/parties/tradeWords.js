// The generic words of company titles, which identify a company only weakly.
import {splitWords} from '../words/phrases.js';
import {findSegmentation} from '../words/suffixes.js';

export const LEGAL_WORDS = new Set(
  splitWords(
    'ltd sti as limited sirketi anonim san tic sanayi ticaret ve ith ihr paz koll inc co',
  ),
);

// Words joined by a slash are interchangeable in a title.
const SECTOR_GROUPS = `
  lojistik/logistics/logistic/nakliyat/nakliye/tasimacilik/transport/trans yapi/insaat/construction/building
  tarim/agriculture madencilik/mining otomotiv/automotive holding grup/group enerji/energy market turizm
  pazarlama hafriyat hayvancilik endustri muhendislik
`;
const CARGO_GROUPS = `
  gida/food/foods mermer/marble cimento/cement demir/iron celik/steel tekstil/textile/textiles seramik/ceramics
  mobilya/furniture kimya/chemicals plastik/plastic/plastics ambalaj/packaging kagit/paper cam/glass un/flour
  yem/feed seker/sugar gubre/fertilizer/fertiliser komur/coal kereste/timber beton/concrete tugla/brick/bricks
  boru/pipe/pipes makine/makina/machinery sut/dairy meyve/fruit sebze/vegetables zeytin/olives pamuk/cotton
  bugday/wheat/grain misir/corn hurda/scrap kum/sand cakil/gravel tuz/salt metal petrol maden kaya tas kirec alci
  arpa patates sogan domates portakal limon elma uzum findik pancar saman kiremit fayans sac rulo blok esya
`;

const indexGroups = groups =>
  splitWords(groups).flatMap(group => {
    const words = group.split('/');
    return words.map(word => [word, words[0]]);
  });

const CARGO_WORDS = new Map(indexGroups(CARGO_GROUPS));

/** Maps each trade word to the first word of its group. */
export const TRADE_WORDS = new Map([
  ...indexGroups(SECTOR_GROUPS),
  ...CARGO_WORDS,
]);

export const isCargoWord = token =>
  ['nominative', 'accusative'].includes(
    findSegmentation(token, CARGO_WORDS)?.grammaticalCase,
  );
