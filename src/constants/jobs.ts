/** The longest that each line of text may be, in characters. */
export const JOB_LIMITS = { title: 200, propertyName: 200, address: 300 } as const;
export const SECTION_LABEL_LIMIT = 30;
export const TEMPLATE_NAME_LIMIT = 30;
export const PHRASE_LIMIT = 120;

/** Of each kind. Saved phrases don't count. */
export const RECENT_PHRASES = 8;
export const PROPERTY_SUGGESTIONS = 4;
/** A little over a tablet's screenful. */
export const FIRST_JOBS_SHOWN = 16;
/** Up to this many clients are chips on the job form. More are chosen from a sheet. */
export const CLIENT_CHIPS = 6;
