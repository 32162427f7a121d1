import { describe, expect, it } from 'vitest';
import { foldSearchText } from './search';

describe('foldSearchText', () => {
  it.each([
    ['Mammadov', 'Məmmədov'],
    ['Memmedov', 'Məmmədov'],
    ['Мамедов', 'Məmmədov'],
    ['istanbul', 'İstanbul'],
    ['BAKI', 'Bakı'],
    ['Ganja', 'Gəncə'],
    ['Гянджа', 'Gəncə'],
    ['Алиев', 'Əliyev'],
    ['Sheki', 'Şəki'],
  ])('gives %s the key of %s', (query, name) => {
    expect(foldSearchText(query)).toBe(foldSearchText(name));
  });

  it('removes LIKE wildcards', () => {
    expect(foldSearchText('%_\\')).toBe('');
  });
});
