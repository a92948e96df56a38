import type { Translation } from './messages';

export const en = {
  title: 'Settings',
  language: 'Language',
  languages: { system: 'System', en: 'English', ja: '日本語' },
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  notebook: 'Notebook',
  about: {
    title: 'About',
    appName: 'Sengoku History Notebook',
    version: 'Version {{version}}',
    dataTitle: 'Where your notes live',
    dataMessage:
      'Everything stays on this phone. There is no account, and the app sends nothing anywhere.\n\nOn an iPhone, the phone’s own iCloud or computer backup includes your notebook. On Android it is left out of cloud backup, and moves with a direct transfer to a new phone.\n\nExport a backup now and then to keep a copy of your own.',
    catalogTitle: 'Reference data',
    catalogMessage:
      'Fetch looks in a catalog that comes with the app. It was compiled before release from the sources below, and its summaries were written by a language model from those sources. The app itself generates nothing. The catalog is shared under CC BY-SA 4.0. Please check what you fetch.',
    creditsTitle: 'Credits',
    creditUses: {
      facts: 'Historical facts',
      readings: 'Readings',
      castles: 'Top 100 castles',
      dramas: 'Taiga dramas',
      eras: 'Era names',
      calendar: 'Japanese calendar',
      kanji: 'Kanji variants',
      typeface: 'Typeface',
      icons: 'Icons',
    },
    otherSources:
      'A few facts come from other web pages. Fetch names the sources of each item at the end of its review.',
  },
};

export const ja: Translation<typeof en> = {
  title: '設定',
  language: '言語',
  languages: { system: '端末に従う', en: 'English', ja: '日本語' },
  appearance: '外観',
  appearances: { system: '端末に従う', light: 'ライト', dark: 'ダーク' },
  notebook: 'ノート',
  about: {
    title: 'このアプリについて',
    appName: '戦国ノート',
    version: 'バージョン {{version}}',
    dataTitle: 'データの保存場所',
    dataMessage:
      'ノートはすべてこの端末の中に保存されます。アカウントは不要で、アプリが外部に送信することもありません。\n\niPhoneでは、iCloudやパソコンへの端末バックアップにノートが含まれます。Androidではクラウドバックアップの対象外で、機種変更時の端末間転送では引き継がれます。\n\nときどきバックアップを書き出して、手元に控えを残してください。',
    catalogTitle: '収録データ',
    catalogMessage:
      '「情報を取得」は、アプリの収録データから探します。このデータは公開前に下記の出典から編纂したもので、概要文は出典をもとに言語モデルが執筆しました。アプリ自体が情報を生成することはありません。収録データのライセンスはCC BY-SA 4.0です。取得した内容はご自身でもお確かめください。',
    creditsTitle: '出典・クレジット',
    creditUses: {
      facts: '史実',
      readings: 'よみ',
      castles: '100名城',
      dramas: '大河ドラマ',
      eras: '元号',
      calendar: '旧暦',
      kanji: '異体字',
      typeface: '書体',
      icons: 'アイコン',
    },
    otherSources:
      '一部の情報は、ほかのウェブページによります。項目ごとの出典は、取得した内容の確認画面の末尾に表示されます。',
  },
};
