import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { auth } from './en/auth';
import { availability } from './en/availability';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { errors } from './en/errors';
import { fields } from './en/fields';
import { fixtures } from './en/fixtures';
import { notifications } from './en/notifications';
import { privacy } from './en/privacy';
import { profile } from './en/profile';
import { referee } from './en/referee';
import { squad } from './en/squad';
import { thread } from './en/thread';

const translation = {
  auth,
  availability,
  calendar,
  common,
  errors,
  fields,
  fixtures,
  notifications,
  privacy,
  profile,
  referee,
  squad,
  thread,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// The resources are inline, so initialisation completes synchronously.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
