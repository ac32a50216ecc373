import { companyApi } from '@crewdocket/domain/api/company';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createAssignedAppointment, createEmployee, submitReport } from '@/test/support/factories';
import {
  extractPageTexts,
  extractTextItems,
  findPixelBounds,
  isRedPixel,
} from '@/test/support/pdf';
import { createPhoto, describePhoto } from '@/test/support/photos';
import { saveTemplate, submitPhotoReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

const A4_SIZE = { width: 595, height: 842 };
const UNPRINTABLE_MARGIN = 30;
const HEADING_RULE_OFFSET = 5;

const server = await setUpTestServer();
// Shared by the tests that change neither the company nor its template.
const sharedAppointment = await createAssignedAppointment(server);

function getPdf(reader, report, query = {}) {
  return reader.request(reportsApi.getPdf, { params: { id: report.id }, query });
}

async function renderAnswers(
  values,
  { manager, employee, appointment } = sharedAppointment,
  query = {},
) {
  return getPdf(manager, await submitReport(employee, appointment, { values }), query);
}

describe('the text of a PDF', () => {
  test('names the company, the report, the appointment and its author', async () => {
    const scenario = await createAssignedAppointment(server);
    await scenario.manager.request(companyApi.update, { body: { address: '12 Mill Lane' } });

    const [text] = await extractPageTexts(await renderAnswers({ work_done: 'Done' }, scenario));

    expect(text.split('\n').slice(0, 10)).toEqual([
      'Alder Heating Work report 1',
      '12 Mill Lane 10 March 2027',
      'Boiler service',
      ...['Client', 'Hotel Marina', '4 Quay Road, Ashford'],
      ...['Visit', '10 March 2027'],
      ...['Carried out by', 'Luca Bell'],
    ]);
  });

  test("gives times in the company's time zone", async () => {
    const signature = {
      width: 99,
      height: 99,
      strokes: [[1, 1, 50, 50]],
      signedAt: '2027-03-10T08:00:00Z',
    };

    const [text] = await extractPageTexts(await renderAnswers({ work_done: 'Done', signature }));

    expect(text).toContain('Signed on 10 March 2027 at 09:00');
  });

  test("holds every answer, in English with the reader's formats", async () => {
    const scenario = await createAssignedAppointment(server);
    await saveTemplate(scenario.manager, {
      pressure: ['Pressure', 'number'],
      next: ['Next service', 'date'],
      arrival: ['Arrival', 'time'],
      solved: ['Solved?', 'bool'],
      note: ['Note', 'text'],
    });
    const values = { pressure: 1.5, next: '2028-03-01', arrival: '14:30', solved: false };

    const [text] = await extractPageTexts(
      await renderAnswers(values, scenario, { locale: 'de-DE' }),
    );

    expect(text).toContain(
      'Pressure\n1,5\nNext service\n1 March 2028\nArrival\n14:30\nSolved?\nNo\nWork report',
    );
  });

  test('flows over numbered pages', async () => {
    const steps = range(120).map((index) => `Step ${index}`);

    const pages = await extractPageTexts(await renderAnswers({ work_done: steps.join('\n') }));

    expect(pages.join('\n').match(/Step \d+/g)).toEqual(steps);
    expect(pages.map((text) => text.match(/Page .*/)[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  test('keeps all of a 10,000-character word inside the margins', async () => {
    const items = await extractTextItems(await renderAnswers({ work_done: 'X'.repeat(10_000) }));

    const printedItems = items.filter(
      ({ right, baseline }) =>
        right < A4_SIZE.width - UNPRINTABLE_MARGIN &&
        baseline < A4_SIZE.height - UNPRINTABLE_MARGIN,
    );
    expect(printedItems.flatMap(({ text }) => text.match(/X/g) ?? [])).toHaveLength(10_000);
  });

  // A character without a glyph is not extracted.
  test.each(['Łódź Ελλάδα Котёл', '更换了阀门', 'バルブを交換', '밸브 교체', '🔧👍', 'ตรวจสอบ'])(
    'has glyphs for %s',
    async (answer) => {
      const [text] = await extractPageTexts(await renderAnswers({ work_done: answer }));

      expect(text).toContain(answer);
    },
  );

  test.each([
    ['Hebrew', ['הוחלף', 'שסתום', 'DN25', 'חדש']],
    ['Arabic', ['صمام', 'واحد', 'DN25', 'مكسور']],
  ])('runs right to left in %s, around a Latin word', async (_language, words) => {
    const items = await extractTextItems(await renderAnswers({ work_done: words.join(' ') }));

    const itemsFromRight = items
      .filter(({ text }) => words.includes(text))
      .sort((first, second) => second.left - first.left);
    expect(itemsFromRight.map(({ text }) => text)).toEqual(words);
  });

  test('counts the photos that have not arrived', async () => {
    const photos = await Promise.all(
      ['red', 'green', 'blue'].map((color) => createPhoto({ color })),
    );
    const report = await submitPhotoReport(sharedAppointment, photos, 1);

    const [text] = await extractPageTexts(await getPdf(sharedAppointment.manager, report));

    expect(text).toContain('2 of 3 photos not received yet');
  });
});

describe('the rendered page', () => {
  async function findPhotoBounds(photo) {
    const report = await submitPhotoReport(sharedAppointment, [photo]);
    return findPixelBounds(await getPdf(sharedAppointment.manager, report), isRedPixel);
  }

  test('shows a portrait photo uncropped', async () => {
    const photo = await createPhoto({ width: 900, height: 1600, color: 'red' });

    const { aspectRatio } = await findPhotoBounds(photo);

    expect(aspectRatio).toBeCloseTo(900 / 1600, 1);
  });

  test('turns a photo with EXIF orientation 6 upright', async () => {
    const { bytes } = await createPhoto({ width: 1600, height: 1200, color: 'red' });
    const photo = describePhoto(await sharp(bytes).withMetadata({ orientation: 6 }).toBuffer());

    const { aspectRatio } = await findPhotoBounds(photo);

    expect(aspectRatio).toBeCloseTo(1200 / 1600, 1);
  });

  test('shows a photo whose JPEG has fill bytes', async () => {
    const { bytes } = await createPhoto({ width: 400, height: 200, color: 'red' });
    const parts = [bytes.subarray(0, 2), Buffer.from([0xff, 0xff]), bytes.subarray(2)];

    const { aspectRatio } = await findPhotoBounds(describePhoto(Buffer.concat(parts)));

    expect(aspectRatio).toBeCloseTo(2, 1);
  });

  test('shows the logo in proportion', async () => {
    const scenario = await createAssignedAppointment(server);
    const { file } = await createPhoto({ width: 400, height: 200, color: 'red' });
    await scenario.manager.request(companyApi.setLogo, { file });

    const pdf = await renderAnswers({ work_done: 'Done' }, scenario);

    expect((await findPixelBounds(pdf, isRedPixel)).aspectRatio).toBeCloseTo(2, 1);
  });

  test('shows the signature in proportion below its heading', async () => {
    const signature = { width: 400, height: 200, strokes: [[20, 20, 320, 170]] };
    const pdf = await renderAnswers({ work_done: 'Done', signature });
    const label = (await extractTextItems(pdf)).find(({ text }) => text === 'SIGNATURE');

    const strokeBounds = await findPixelBounds(
      pdf,
      ({ red, blue, y }) => y > label.baseline + HEADING_RULE_OFFSET && blue - red > 50,
    );

    expect(Math.abs(strokeBounds.aspectRatio - 2)).toBeLessThan(0.1);
  });
});

describe('requesting a PDF', () => {
  test('the author gets it on the phone', async () => {
    const report = await submitReport(sharedAppointment.employee, sharedAppointment.appointment);

    const [text] = await extractPageTexts(await getPdf(sharedAppointment.employee, report));

    expect(text).toContain('Replaced the valve');
  });

  test("a colleague's phone does not", async () => {
    const report = await submitReport(sharedAppointment.employee, sharedAppointment.appointment);
    const colleague = await createEmployee(sharedAppointment.manager);

    await expect(getPdf(colleague, report)).rejects.toMatchObject({ status: 404 });
  });

  test('a malformed locale is refused', async () => {
    const request = renderAnswers({ work_done: 'Done' }, sharedAppointment, { locale: 'en_GB' });

    await expect(request).rejects.toMatchObject({
      fields: { locale: 'Use a language tag such as en-GB' },
    });
  });
});
