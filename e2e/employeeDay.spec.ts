import { openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { reportOf } from '@tikir/dev/testing/shifts';
import { button, expect, field, justAfter, lookAt, test, text } from './fixtures';

test.use({ locale: 'tr-TR', viewport: { width: 320, height: 640 }, pollsQuickly: true });

test('an employee’s day in Turkish, with the signal coming and going', async ({
  page,
  context,
}) => {
  const cafe = await openCafe({ name: 'Kadıköy Şubesi', language: 'tr' });
  const { owner, deniz, ece, clock } = cafe;
  await owner.addTask([deniz], { title: 'Dolap sıcaklığı', noteRequired: true });
  await owner.addTask([deniz, ece], { title: 'Çöpleri çıkar' });
  await owner.addTask([deniz], { title: 'Kasayı kapat', reminderTime: '17:00' });
  const row = (name) => page.getByRole('checkbox', { name });
  const pendingMarks = page.getByRole('img', { name: 'Gönderilmeyi bekliyor' });

  await test.step('Deniz signs in', async () => {
    await page.goto('/');
    await button(page, 'Personel girişi').click();
    await field(page, 'Kullanıcı adı').fill('DENİZ.K');
    await field(page, 'Şifre').fill(STAFF_PASSWORD);
    await lookAt(page, 'day/sign-in');
    await button(page, 'Giriş yap').click();
    await button(page, 'Şimdi değil').click();
  });

  await test.step('with no signal, she starts her shift and ticks two tasks', async () => {
    await context.setOffline(true);
    await button(page, 'Mesaiye başla').click();
    await row('Dolap sıcaklığı').click();
    await field(page, 'Not ekleyin (gerekli)').fill('4 °C');
    await lookAt(page, 'day/note');
    await button(page, 'Yapıldı').click();
    await row('Çöpleri çıkar').click();
    await button(page, 'Yapıldı').click();
    await expect(pendingMarks).toHaveCount(3);
    await lookAt(page, 'day/offline');
  });

  await test.step('the signal returns with the news that Ece was first to one', async () => {
    await ece.tick('Çöpleri çıkar');
    await context.setOffline(false);
    await expect(text(page, 'Çöpleri çıkar (8 Mart): Ece zaten yapmış.')).toBeVisible();
    await expect(pendingMarks).toHaveCount(0);
    await lookAt(page, 'day/beaten');
    await button(page, 'Tamam').click();
  });

  await test.step('she answers the reminder with why she couldn’t', async () => {
    await clock.moveTo('2027-03-08 17:00');
    await button(page, 'Gelen kutusu, 1 okunmamış').click();
    await row('Kasayı kapat').click();
    await button(page, 'Yapılamadı').click();
    await field(page, 'Neden yapılamadı?').fill('Anahtar yok');
    await lookAt(page, 'day/unable');
    await button(page, 'Nedeni kaydet').click();
    await button(page, 'Geri').click();
  });

  await test.step('she ends her shift with no signal, and the whole day arrives', async () => {
    await context.setOffline(true);
    await button(page, 'Mesaiyi bitir').click();
    await expect(text(page, 'Mesai bitti')).toBeVisible();
    await lookAt(page, 'day/finished');
    await context.setOffline(false);
    await expect(pendingMarks).toHaveCount(0);

    expect((await reportOf(cafe)).days).toMatchObject([
      { firstIn: justAfter('08:00'), lastOut: justAfter('17:00') },
    ]);
    expect(await deniz.instance('Dolap sıcaklığı')).toMatchObject({ note: '4 °C' });
    expect(await deniz.instance('Kasayı kapat')).toMatchObject({ state: 'unable' });
  });
});
