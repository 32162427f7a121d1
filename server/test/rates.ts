/** Builds a central bank bulletin. `date` is YYYY-MM-DD, and roubles are quoted per 100. */
export function buildBulletin(date: string, values: Record<string, string | number>): string {
  const valutes = Object.entries(values).map(
    ([code, value]) =>
      `<Valute Code="${code}"><Nominal>${code === 'RUB' ? 100 : 1}</Nominal><Value>${value}</Value></Valute>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <ValCurs Date="${date.split('-').reverse().join('.')}">
      <ValType><Valute Code="XAU"><Nominal>1 t.u.</Nominal><Value>7000</Value></Valute></ValType>
      <ValType>${valutes.join('')}</ValType>
    </ValCurs>`;
}
