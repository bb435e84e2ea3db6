import { chromium } from '@playwright/test';
import express from 'express';
import pLimit from 'p-limit';
import { CHROMIUM_ARGS, findChromium } from './chromium.js';

const convertToInches = (points) => `${points / 72}in`;

async function launchPage() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGS,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

/** Stands in for expo-print: real PDFs from Chromium, which starts with the first job. */
export function createPrinter() {
  const runExclusive = pLimit(1);
  let page = null;

  async function printPage(html, paper) {
    page ??= await launchPage();
    await page.setContent(html);
    const margin = convertToInches(paper.margin);
    return page.pdf({
      width: convertToInches(paper.width),
      height: convertToInches(paper.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  }

  const createPdf = (html, paper) => runExclusive(printPage, html, paper);

  const app = express().post('/', express.json({ limit: '64mb' }), async ({ body }, response) => {
    response.type('pdf').send(await createPdf(body.html, body.paper));
  });

  return { app, createPdf, close: async () => page?.context().browser().close() };
}
