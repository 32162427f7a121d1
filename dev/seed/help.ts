import { createHelpRequest } from '@eloba/server/test/help';
import type { SeedContext } from './seed-context';

export async function seedHelp({ members }: SeedContext): Promise<void> {
  const { aysel, rashad, leyla, gunel, tural, elnur, narmin, sevinj, farid } = members;

  const hospitalRequest = await createHelpRequest(gunel, {
    category: 'medical',
    urgency: 'critical',
    text: 'Anamı Neukölln-də xəstəxanaya gətirmişik, həkimləri başa düşmürük. Alman dilini bilən kimsə telefonla tərcümə edə bilər?',
    // From the range that Germany reserves for fiction.
    contactPref: '+49 30 23125 017',
    lat: 52.4389,
    lng: 13.4578,
  });
  const letterRequest = await createHelpRequest(aysel, {
    category: 'legal',
    text: 'I got a letter about my residence permit and must answer by Friday. Could someone who has been through this read it with me?',
  });
  await createHelpRequest(tural, {
    category: 'housing',
    text: 'Квартиру затопило, ремонт займёт три дня. Ищу, где переночевать, хватит и дивана.',
    lat: 52.5502,
    lng: 13.3413,
  });
  await createHelpRequest(leyla, {
    category: 'other',
    urgency: 'low',
    text: 'Şənbə günü yaşlı qonşuma köçməkdə kömək edirəm. İki saatlıq bir nəfər də lazımdır.',
  });
  const passportRequest = await createHelpRequest(narmin, {
    category: 'legal',
    text: 'Потеряла паспорт, а вылет в Баку через неделю. Кто оформлял свидетельство на возвращение?',
  });
  await createHelpRequest(sevinj, {
    category: 'money',
    urgency: 'low',
    text: 'Bank kartım bloklanıb. Tələbə kimi yerli hesab açmağın yolunu bilən varmı?',
  });
  const resolvedRequest = await createHelpRequest(farid, {
    category: 'housing',
    text: 'My hostel booking fell through and I need a bed for tonight.',
  });
  await farid.post(`${resolvedRequest.path}/resolve`);

  for (const member of [rashad, leyla, tural]) {
    await member.get(hospitalRequest.path);
    await member.get(letterRequest.path);
  }
  await elnur.get(passportRequest.path);
  await leyla.post(`${hospitalRequest.path}/offers`);
  await rashad.post(`${letterRequest.path}/offers`);
  await tural.post(`${letterRequest.path}/offers`);
  await elnur.post(`${passportRequest.path}/offers`);
}
