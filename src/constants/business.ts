export const TRADE_NAME_LIMIT = 10;
export const BUSINESS_NAME_LIMIT = 60;
export const COMPANY_INFO_LIMIT = 300;
export const CLIENT_NAME_LIMIT = 60;

export const SEAL_PIXELS = 400;
export const LOGO_LONG_EDGE = 600;
