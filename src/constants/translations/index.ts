import type { Language } from '../languages';
import { de } from './de';
import { en, type Catalog } from './en';
import { es } from './es';
import { ja } from './ja';
import { ko } from './ko';
import { th } from './th';
import { vi } from './vi';
import { zh } from './zh';

export type TranslationKey = {
  [Group in keyof Catalog]: `${Group}.${keyof Catalog[Group] & string}`;
}[keyof Catalog];

export const CATALOGS: Record<Language, Catalog> = { en, ja, zh, ko, th, vi, de, es };
