export const APP_DISCLAIMER =
  'This app supports professional judgement and does not replace it. Review and approve every document before it is used.';

export const PDF_DISCLAIMER =
  'This document supports professional judgement and does not replace it. Review and approve it before use.';
