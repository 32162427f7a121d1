import { FOREIGN_CURRENCIES } from '@eloba/contract/rates';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { RateEntry } from './money.tables';
import { createRatesFileError, readDateCell, readRateCell } from './rates.cells';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => tagName === 'ValType' || tagName === 'Valute',
});

const valuteSchema = z.object({ Code: z.string(), Nominal: z.string(), Value: z.string() });
const bulletinSchema = z.object({
  Date: z.string(),
  ValType: z.array(z.object({ Valute: z.array(valuteSchema).default([]) })),
});

function parseBulletinXml(xml: string) {
  try {
    return bulletinSchema.parse(parser.parse(xml.trim(), true).ValCurs);
  } catch {
    throw createRatesFileError('The XML is not a bulletin with ValCurs, ValType and Valute tags.');
  }
}

/** Reads a bulletin of the Central Bank of Azerbaijan. A currency with an empty Value is skipped. */
export function parseBulletin(xml: string, today: string): RateEntry[] {
  const bulletin = parseBulletinXml(xml);
  const date = readDateCell(bulletin.Date, today, 'ValCurs Date');
  const valutes = bulletin.ValType.flatMap((valueType) => valueType.Valute);

  return FOREIGN_CURRENCIES.flatMap((currency) => {
    const valute = valutes.find(({ Code }) => Code === currency);
    if (!valute?.Value) return [];
    if (!/^[1-9]\d{0,6}$/.test(valute.Nominal)) {
      throw createRatesFileError(`${currency}: Nominal "${valute.Nominal}" is not a unit count.`);
    }
    return {
      currency,
      date,
      aznValue: readRateCell(valute.Value, currency, Number(valute.Nominal)),
    };
  });
}
