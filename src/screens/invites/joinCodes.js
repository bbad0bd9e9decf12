import { JOIN_CODE_LENGTH } from '../../constants/generated/limits';

/** Extracts the code from what was typed or pasted: the code in any case, or a join link. */
export function parseJoinCode(text) {
  const [, linkedCode] = /join\/([\w-]+)/.exec(text) ?? [];
  return (linkedCode ?? text).replace(/[^a-z\d]/gi, '').toUpperCase();
}

/** 'K7RM4WXP' → 'K7RM-4WXP' */
export function formatJoinCode(code) {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)}-${code.slice(JOIN_CODE_LENGTH / 2)}`;
}
