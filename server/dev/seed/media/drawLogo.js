const EMBLEMS = {
  flame: {
    background: '#9a3412',
    markup: `<path d="M50 16c3 12 16 17 16 33a16 16 0 01-32 0c0-7 3-11 7-15 0 5 2 7 4 8-2-10 0-19 5-26z" fill="#ffb454"/>
      <path d="M12 80l22-24 12 12 14-16 28 28z" fill="#fff4e6" stroke="#9a3412" stroke-width="3"/>`,
  },
  pines: {
    background: '#23604a',
    markup: `<path d="M28 38l11 17h-5l9 15H31v9h-6v-9H13l9-15h-5zM72 38l11 17h-5l9 15H75v9h-6v-9H57l9-15h-5z" fill="#8fd0a8"/>
      <path d="M50 15l15 24h-7l12 18h-7l11 17H54v11h-8V74H26l11-17h-7l12-18h-7z" fill="#f1faf3" stroke="#23604a" stroke-width="2"/>`,
  },
  mesa: {
    background: '#1e4e8c',
    markup: `<circle cx="60" cy="40" r="19" fill="#ffc857"/>
      <path d="M12 76l12-10 5-22h22l5 18h18l5 9 9 5z" fill="#eaf3fd" stroke="#1e4e8c" stroke-width="3"/>`,
  },
  shield: {
    background: '#4a4420',
    markup: `<path d="M50 14l29 9v26c0 19-13 31-29 38-16-7-29-19-29-38V23z" fill="#f0d98c"/>
      <path d="M50 27l11 17h-6l12 19H53v10h-6V63H33l12-19h-6z" fill="#4a4420"/>`,
  },
};

export function drawLogo(emblemName) {
  const { background, markup } = EMBLEMS[emblemName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>${markup}</svg>`;
}
