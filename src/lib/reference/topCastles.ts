export interface TopCastle {
  topCastleNumber: number;
  name: string;
  kana: string;
  nameEnglish: string;
  location: string;
}

/** Returns the 200 castles of the two Top 100 lists in order. The files load on the first call. */
export function loadTopCastles(): TopCastle[] {
  return [
    ...(require('./catalog/castles/top100.json') as TopCastle[]),
    ...(require('./catalog/castles/continued100.json') as TopCastle[]),
  ];
}
