// Every function here takes folded text: lower-case letters without diacritics.

/**
 * Kunrei, wāpuro and traditional Hepburn spellings, mapped to modified Hepburn. "shu" and "chu"
 * map to themselves so that their "hu" is not read as ふ.
 */
const HEPBURN_SPELLINGS: Record<string, string> = {
  si: 'shi',
  sy: 'sh',
  ti: 'chi',
  ty: 'ch',
  cy: 'ch',
  ccy: 'tch',
  tu: 'tsu',
  cc: 'tc',
  hu: 'fu',
  shu: 'shu',
  chu: 'chu',
  cchu: 'tchu',
  zi: 'ji',
  zy: 'j',
  jy: 'j',
  di: 'ji',
  dy: 'j',
  du: 'zu',
  dz: 'z',
  kw: 'k',
  m: 'n',
  oh: 'o',
};
const OTHER_SPELLING = /(?:s|cc?)hu|[stzd][iy]|[thd]u|jy|cc?y|cc|dz|kw|m(?=[bpm])|oh(?![aiueoy])/g;
const OLD_YE = /([iu])ye/g;
const LONG_SOUND = /o[ou]+|([aiuen])\1+/g;

/** Letters with which other spellings of a Hepburn sound begin: "t" for chi, typed as "ti". */
const OTHER_INITIALS: Record<string, string> = {
  c: 't',
  t: 'c',
  j: 'zd',
  z: 'd',
  f: 'h',
  n: 'm',
  e: 'y',
};
const SOUND_WITH_OTHER_INITIAL = /c(?=h)|t(?=c)|j|z|f(?=u)|n(?=[bpm])|e(?<=[iuo]e)/g;

const MAX_WORD_LENGTH = 20;

export function convertToHepburn(text: string): string {
  return text
    .replace(OTHER_SPELLING, (spelling) => HEPBURN_SPELLINGS[spelling] ?? spelling)
    .replace(OLD_YE, '$1e');
}

function shortenLongSounds(hepburn: string): string {
  return hepburn.replace(LONG_SOUND, (sound) => sound.charAt(0));
}

/** Gives all romanisations of a word one spelling: "houjou", "hohjoh" and "hozyo" become "hojo". */
export function normalizeRomaji(word: string): string {
  return shortenLongSounds(convertToHepburn(word));
}

/** A term may stop inside a syllable of another spelling: "kit" on the way to "kiti" (kichi). */
function listUnfinishedSpellings(normalized: string): string[] {
  const spellings: string[] = [];
  // exec instead of matchAll, which copies the pattern on every call.
  let match = SOUND_WITH_OTHER_INITIAL.exec(normalized);
  while (match) {
    const head = normalized.slice(0, match.index);
    for (const initial of OTHER_INITIALS[match[0]] ?? '') spellings.push(head + initial);
    match = SOUND_WITH_OTHER_INITIAL.exec(normalized);
  }
  return spellings;
}

/**
 * Returns the strings that a search key needs so that the normalised form of any part of
 * `hepburn`, in any spelling, is contained in one of them.
 */
export function listRomajiForms(hepburn: string): string[] {
  const forms = [shortenLongSounds(hepburn)];
  // A long e is also written "ei": かんべえ is Kanbē or Kanbei.
  if (hepburn.includes('ee')) forms.push(shortenLongSounds(hepburn.replace(/ee/g, 'ei')));
  // The u of "ou" may begin a word instead of lengthening the o: "hojoujiyasu", "inoue".
  for (let index = hepburn.indexOf('ou'); index >= 0; index = hepburn.indexOf('ou', index + 2)) {
    forms.push(shortenLongSounds(hepburn.slice(index + 1, index + 1 + MAX_WORD_LENGTH)));
  }
  return forms.concat(...forms.map(listUnfinishedSpellings));
}
