import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver';

const LEAFLET = `<path d="M0 0Q-70-150 0-380Q70-150 0 0" fill="mediumseagreen" stroke="seagreen" stroke-width="4"/>
  <circle cx="-9" cy="-150" r="9" fill="ivory"/><circle cx="10" cy="-215" r="7" fill="ivory"/>`;
const LEAF_MARKUP = `<body style="margin: 0; background: darkslategray"><svg viewBox="-400 -410 800 450">
  ${[-72, -36, 0, 36, 72].map(angle => `<g transform="rotate(${angle})">${LEAFLET}</g>`).join('')}</svg>`;

async function renderFile(
  app: AppDriver,
  markup: string,
  exportPage: (page: Page) => Promise<Buffer>
): Promise<Buffer> {
  const page = await app.page.context().newPage();
  await page.setViewportSize({ width: 800, height: 450 });
  await page.setContent(markup);
  const buffer = await exportPage(page);
  await page.close();
  return buffer;
}

export async function pickLeafPhoto(
  app: AppDriver,
  fieldName = 'Add a leaf photo'
): Promise<void> {
  const buffer = await renderFile(app, LEAF_MARKUP, page =>
    page.screenshot({ type: 'jpeg' })
  );
  await app.pressControl(fieldName);
  await app.pickFile('Choose from library', {
    name: 'leaf.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(app.getControl('Change photo')).toBeVisible();
}

export async function pickChartPdf(
  app: AppDriver,
  pageCount: number
): Promise<void> {
  const markup = '<p style="break-after: page">Week 1: Grow 2 ml/L</p>'.repeat(
    pageCount
  );
  const buffer = await renderFile(app, markup, page => page.pdf());
  await app.pressControl('PDF', 'radio');
  await app.pickFile('Choose a PDF', {
    name: 'Feeding chart.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

export async function startChat(app: AppDriver): Promise<void> {
  await app.startWithSampleGrows();
  await openChat(app);
  await app.pressControl('Allow and continue');
}

export async function startDoctor(app: AppDriver): Promise<void> {
  await app.startWithSampleGrows();
  await app.pressControl('Doctor', 'tab');
  await app.pressControl('Allow and continue');
}

export async function startRecipeImport(app: AppDriver): Promise<void> {
  await app.startTrial();
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/^Recipes/);
  await app.pressControl('Import');
  await app.pressControl('Allow and continue');
}

export async function openChat(app: AppDriver): Promise<void> {
  await app.openGrow('Main tent');
  await app.pressControl('Chat about this grow');
}

export async function sendChatMessage(
  app: AppDriver,
  text: string
): Promise<void> {
  await app.fillField('Message', text);
  await app.pressControl('Send');
  await expect(app.getControl('Message', 'textbox')).toHaveValue('');
}
