// Makes the pictures of docs/images from the built app and the sample company, in both languages.
import { applicantScreens } from './applicant';
import { coordinatorScreens } from './coordinator';
import { nurseScreens } from './nurse';
import { deskPicture, overviewPicture, phonesPicture, save } from './pictures';
import { openStudio } from './studio';

const FOLDER = 'docs/images';

for (const language of ['vi', 'en'] as const) {
  const studio = await openStudio(language);
  try {
    const desk = await coordinatorScreens(studio);
    const phones = { ...(await applicantScreens(studio)), ...(await nurseScreens(studio)) };

    for (const [name, screen] of Object.entries(desk))
      await save(deskPicture(screen), `${FOLDER}/${language}/${name}.webp`);
    for (const [name, screens] of Object.entries(phones)) {
      const picture = await phonesPicture(studio.browser, screens);
      await save(picture, `${FOLDER}/${language}/${name}.webp`);
    }
    if (language === 'en') {
      const [[schedule], [offers]] = [phones.visit, phones.customers];
      const picture = await overviewPicture(studio.browser, desk.today, [schedule, offers]);
      await save(picture, `${FOLDER}/overview.webp`);
    }
  } finally {
    await studio.close();
  }
}
