import { seedDemoCafe } from '@tikir/dev/demo/seedDemoCafe';
import { at, emptyServer, serverUrl } from '@tikir/dev/testing/cafe';
import { expect, lookAt, openAs, test } from './fixtures';

const LOOKS = [
  {
    name: '320-tr-dark',
    language: 'tr',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  },
  {
    name: 'desktop-tr-light',
    language: 'tr',
    colorScheme: 'light',
    viewport: { width: 1280, height: 800 },
  },
  {
    name: '390-en-light',
    language: 'en',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
];

/** The demo café on a Wednesday evening, with some very long names in it. */
async function busyCafe() {
  await emptyServer();
  const { owner, staff } = await seedDemoCafe(serverUrl(), at('2027-03-10 21:00'));
  await owner.patch(`/workspaces/${owner.workspace.id}`, {
    name: 'Moda Kahve ve Pastanesi Büyükçekmece Şubesi',
  });
  await owner.patch(`/members/${staff.ece.id}`, {
    displayName: 'Ece Gülşen Şahin Karamustafaoğulları',
  });
  const task = await owner.addTask([staff.deniz], {
    list: 'Opening',
    title: 'Vitrindeki bütün ürünlerin son kullanma tarihlerini tek tek kontrol et',
  });
  const [announcement] = await owner.list('/announcements');
  const [template] = await owner.list('/templates');
  const { days } = await staff.deniz.get('/timesheet?from=2027-03-09&to=2027-03-09');
  const instance = await staff.deniz.instance('Fridge temperature');
  const shift = `shifts/${days[0].shifts[0].id}`;
  const person = `team/${staff.ece.id}`;

  const employeePaths = `home tasks tasks/${instance.id} reminder?ids=${instance.id} not-sent time leave my-leave/new
    schedule announcements notes inbox more reminders telegram password`;
  const managerPaths = `home tasks all-tasks all-tasks/new lists/new lists/${task.id} all-tasks/${task.id} library library/${template.businessType}
    board/working time time/${staff.mert.id} shifts/to-review shifts/new ${shift} ${shift}/correct
    team team/new ${person} ${person}/edit ${person}/password ${person}/sign-in
    branches/people leave-requests leave-requests/new schedule reports announcements/new announcements/${announcement.id}
    inbox summary reminders/log more settings workspaces/new delete-account`;
  return {
    employee: { person: staff.deniz, paths: employeePaths.split(/\s+/) },
    manager: { person: owner, paths: managerPaths.split(/\s+/) },
  };
}

async function changeWindow(page, { viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // The page hears of both in the next frame, and has drawn them by the one after.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function changeLanguage(page, person, { language }) {
  const html = page.locator('html');
  if ((await html.getAttribute('lang')) === language) return;
  await person.patch('/me', { language });
  // Coming to the front makes the app read its account again.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(html).toHaveAttribute('lang', language);
}

const fileNameOf = (path) => path.replace(/[\da-f-]{36}/, 'one').replace(/\W/g, '-');

for (const role of ['manager', 'employee']) {
  test(`every ${role} screen opens at its address, and axe finds nothing serious`, async ({
    page,
  }) => {
    test.setTimeout(900_000);
    const { person, paths } = (await busyCafe())[role];
    await openAs(page, person);

    for (const path of paths) {
      await person.patch('/me', { language: LOOKS[0].language });
      await page.goto(`/app/${path}`, { waitUntil: 'networkidle' });
      await expect.soft(page).toHaveURL(`/app/${path}`);
      for (const look of LOOKS) {
        await changeLanguage(page, person, look);
        await changeWindow(page, look);
        await lookAt(page, `${look.name}/${role}-${fileNameOf(path)}`);
      }
    }
  });
}
