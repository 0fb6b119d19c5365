/** Metro compiles the Tailwind CSS. In Jest only nativeStyles.test.tsx has styles. */
module.exports = { process: () => ({ code: '' }) };
