import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES, type LanguageCode } from './languages';
import { TOOL_IDS, type ToolId } from './toolIds';
import { searchTools } from './toolSearch';

interface ToolEntry {
  id: ToolId;
  name: string;
  keywords: string;
}

function readEntries(language: LanguageCode): ToolEntry[] {
  const filePath = path.join(__dirname, '../i18n/locales', language, 'tools.json');
  const messages: Record<ToolId, Omit<ToolEntry, 'id'>> = JSON.parse(readFileSync(filePath, 'utf8'));
  return TOOL_IDS.map((id) => ({ id, ...messages[id] }));
}

function searchIds(language: LanguageCode, query: string): ToolId[] {
  return searchTools(readEntries(language), query).map(({ id }) => id);
}

describe('searchTools', () => {
  it('returns every entry in catalog order for a blank query', () => {
    expect(searchIds('en', '  ')).toEqual(TOOL_IDS);
  });

  it('returns nothing when one query term has no match', () => {
    expect(searchIds('en', 'compress spreadsheet')).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchIds('en', '[a-z]*')).toEqual([]);
  });

  it('does not match the middle of a Latin word', () => {
    expect(searchIds('en', 'ress')).toEqual([]);
  });

  it('ranks a name match above a keyword match', () => {
    const keywordMatch = { name: 'Trim', keywords: 'crop' };
    const nameMatch = { name: 'Fit Without Cropping', keywords: 'square' };

    expect(searchTools([keywordMatch, nameMatch], 'crop')).toEqual([nameMatch, keywordMatch]);
  });

  it.each<[string, LanguageCode, string, ToolId]>([
    ['case', 'en', 'COMPRESS', 'compress'],
    ['extra spaces', 'en', '  remove   exif ', 'remove-exif'],
    ['accents', 'es', 'comprimir video', 'compress-video'],
    ['umlauts and ß', 'de', 'grosse andern', 'resize'],
    ['the apostrophe style', 'fr', "photo d'identite", 'print-size'],
    ['the hyphen of Wi-Fi', 'en', 'wifi', 'qr-code'],
    ['full-width forms', 'ja', 'ＨＥＩＣ　ＪＰＧ', 'heic-to-jpg'],
    ['half-width katakana', 'ja', 'ｺﾗｰｼﾞｭ', 'collage'],
    ['hiragana against katakana', 'ja', 'こらーじゅ', 'collage'],
  ])('ignores %s', (_difference, language, query, expectedId) => {
    expect(searchIds(language, query)[0]).toBe(expectedId);
  });

  it.each<[LanguageCode, string, ToolId]>([
    ['en', 'heic to jpg', 'heic-to-jpg'],
    ['en', 'heic jpg', 'heic-to-jpg'],
    ['en', 'heic to jpeg', 'heic-to-jpg'],
    ['en', 'heic → jpg', 'heic-to-jpg'],
    ['en', 'jpg to png', 'jpg-to-png'],
    ['en', 'png to jpg', 'png-to-jpg'],
    ['en', 'tiff to jpg', 'convert'],
    ['en', 'jpg to pdf', 'images-to-pdf'],
    ['en', 'video to gif', 'gif-maker'],
    ['en', 'gif to video', 'gif-to-mp4'],
    ['en', 'shrink', 'compress'],
    ['en', 'GPS', 'remove-exif'],
    ['en', 'OCR', 'recognize-text'],
    ['de', 'Hintergrund entfernen', 'remove-background'],
    ['de', 'heic in jpg', 'heic-to-jpg'],
    ['it', 'fototessera', 'print-size'],
    ['pt-BR', 'diminuir foto', 'compress'],
    ['ja', '透過', 'remove-background'],
    ['ja', '動画圧縮', 'compress-video'],
    ['ko', '누끼', 'remove-background'],
    ['ko', '배경제거', 'remove-background'],
    ['ko', '워터ㅁ', 'watermark'],
    ['zh-Hans', 'heic转jpg', 'heic-to-jpg'],
    ['zh-Hans', '压缩图片', 'compress'],
    ['zh-Hans', '证件', 'print-size'],
  ])('in %s, ranks first for "%s" the tool %s', (language, query, expectedId) => {
    expect(searchIds(language, query)[0]).toBe(expectedId);
  });

  it.each(LANGUAGE_CODES)('in %s, finds the JPG tools for "jpeg"', (language) => {
    expect(searchIds(language, 'jpeg')).toEqual(
      expect.arrayContaining(['convert', 'heic-to-jpg', 'jpg-to-png']),
    );
  });

  it.each(LANGUAGE_CODES)('in %s, finds the shortcut for the English "heic to jpg"', (language) => {
    expect(searchIds(language, 'heic to jpg')[0]).toBe('heic-to-jpg');
  });

  it.each(LANGUAGE_CODES)('in %s, ranks each tool first for its own name', (language) => {
    const entries = readEntries(language);

    expect(entries.map(({ name }) => searchTools(entries, name)[0]?.id)).toEqual(TOOL_IDS);
  });
});
