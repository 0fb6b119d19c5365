/** Metro compiles the Tailwind CSS. Jest renders without styles, and browser flows cover layout. */
module.exports = { process: () => ({ code: '' }) };
