import type { fr } from '@src/i18n/fr';
import { alert } from './alert';
import { budget } from './budget';
import { common } from './common';
import { counter } from './counter';
import { europe } from './europe';
import { glossary } from './glossary';
import { method } from './method';
import { more } from './more';
import { rates } from './rates';
import { sources } from './sources';
import { tutorial } from './tutorial';
import { widget } from './widget';

export const en: typeof fr = {
  alert,
  budget,
  common,
  counter,
  europe,
  glossary,
  method,
  more,
  rates,
  sources,
  tutorial,
  widget,
};
