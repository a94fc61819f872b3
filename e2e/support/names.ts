export const LONG_NAME = 'Maximiliana-Alexandrina Featherstonehaugh';
/** Matches the steps that look for Maya. */
export const LONG_RECIPIENT_NAME = `Maya-${LONG_NAME}`;
export const RIGHT_TO_LEFT_NAME = 'نور الهدى';
