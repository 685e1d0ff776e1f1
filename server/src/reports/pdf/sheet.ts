import { buffer } from 'node:stream/consumers';
import { REPORT_TITLES } from '@biogas/core';
import type { Subject } from '../subject';
import { NO_GLYPH } from './fonts';
import { Pen } from './pen';
import { COLOURS, PAGE, TEXT } from './style';

export interface Tile {
  label: string;
  value: string;
  detail: string;
}

const BAND_HEIGHT = 92;
const GUTTER = 8;
const PADDING = 9;
const LABEL_WIDTH = 86;
const SIGNATURE_HEIGHT = 46;
const FOOTER_NAME_WIDTH = 430;
// A table's headings and first rows, which must not be parted from the heading above them.
const SECTION_START_HEIGHT = 70;
const NO_GLYPH_NOTE = `${NO_GLYPH} stands for a character that this PDF cannot print. This report’s CSV has every name and note in full.`;

/** The parts that every report's PDF is laid out from. */
export class Sheet extends Pen {
  /** Set once something has been left to the CSV. */
  refersToCsv = false;
  private sectionHeading = '';

  constructor(private readonly subject: Subject) {
    super({
      Title: `${REPORT_TITLES[subject.report.type]}: ${subject.plant.name}`,
      Author: subject.organisationName,
      CreationDate: new Date(subject.period.now),
    });
  }

  /** The title, the plant, and the facts that every report states, followed by `more`. */
  open(more: Record<string, string> = {}): void {
    const { report, organisationName, plant, period } = this.subject;
    this.doc.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(COLOURS.forest);
    this.draw(this.block(REPORT_TITLES[report.type], TEXT.title), PAGE.left, 32);
    this.draw(this.block(this.dates, TEXT.onBand), PAGE.left, 61);
    this.y = BAND_HEIGHT + 18;
    this.write(this.block(plant.name, TEXT.name), 6);

    const exact = (ts: number): string => `${period.local(ts)} (${period.offset(ts)})`;
    const facts = {
      Organisation: organisationName,
      'Site code': plant.siteCode,
      Period: `${exact(period.from)} to ${exact(period.to)}`,
      'Time zone': period.timeZone,
      Made: exact(period.now),
      ...more,
    };
    for (const [label, value] of Object.entries(facts)) {
      const block = this.block(value, TEXT.body, PAGE.contentWidth - LABEL_WIDTH);
      this.draw(this.block(label, { ...TEXT.body, colour: COLOURS.moss }), PAGE.left, this.y);
      this.draw(block, PAGE.left + LABEL_WIDTH, this.y);
      this.y += block.height + 2;
    }
    this.y += GUTTER;
    if (period.isCutShort) {
      this.notice(`This period is not over. The report ends at the time of making, ${period.unambiguous(period.now)}.`);
    }
  }

  /** Something that the reader must not miss. */
  notice(text: string): void {
    const block = this.block(text, TEXT.notice, PAGE.contentWidth - 2 * PADDING);
    const height = block.height + 12;
    this.makeRoom(height);
    this.doc.roundedRect(PAGE.left, this.y, PAGE.contentWidth, height, 5).fill(COLOURS.warnSoft);
    this.draw(block, PAGE.left + PADDING, this.y + 6.5);
    this.y += height + GUTTER;
  }

  tiles(tiles: Tile[]): void {
    const width = (PAGE.contentWidth + GUTTER) / tiles.length - GUTTER;
    const inner = width - 2 * PADDING;
    const valueStyle = this.fitted(
      tiles.map(({ value }) => value),
      TEXT.name,
      inner,
    );
    const stacks = tiles.map(({ label, value, detail }) => [
      this.block(label, TEXT.caption, inner),
      this.block(value, valueStyle, inner),
      this.block(detail, TEXT.caption, inner),
    ]);
    const height = Math.max(...stacks.map((stack) => stack.reduce((sum, block) => sum + block.height + 2, 15)));
    stacks.forEach((stack, index) => {
      const x = PAGE.left + index * (width + GUTTER);
      this.doc.roundedRect(x, this.y, width, height, 7).fill(COLOURS.tint);
      let y = this.y + PADDING;
      for (const block of stack) {
        this.draw(block, x + PADDING, y);
        y += block.height + 2;
      }
    });
    this.y += height + GUTTER;
  }

  section(heading: string, caption: string, firstHeight = SECTION_START_HEIGHT): void {
    const blocks = [this.block(heading, TEXT.heading), this.block(caption, TEXT.caption)];
    this.sectionHeading = heading;
    this.y += 10;
    this.makeRoom(blocks.reduce((sum, block) => sum + block.height, firstHeight + 8));
    for (const block of blocks) this.write(block, 3);
    this.y += 2;
  }

  /** At the top of a page that a section has run on to. */
  continueSection(): void {
    this.write(this.block(`${this.sectionHeading}, continued`, TEXT.caption), 4);
  }

  /** How the figures were worked out, and the lines to sign on, kept on one page. */
  close(notes: string[]): void {
    const blocks = notes.map((note) => this.block(note, TEXT.caption));
    const height = blocks.reduce((sum, block) => sum + block.height + 3, SIGNATURE_HEIGHT);
    this.section('How the figures are worked out', '', height);
    for (const block of blocks) this.write(block, 3);
    const y = this.y + SIGNATURE_HEIGHT - 14;
    const width = (PAGE.contentWidth - 4 * GUTTER) / 3;
    ['Checked by', 'Date', 'Signature'].forEach((label, index) => {
      const x = PAGE.left + index * (width + 2 * GUTTER);
      this.doc
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(0.5)
        .stroke(COLOURS.moss);
      this.draw(this.block(label, TEXT.caption), x, y + 3);
    });
  }

  /** Every page names its report, so that a loose one can be placed. */
  finish(): Promise<Buffer> {
    const { report, plant } = this.subject;
    const { count } = this.doc.bufferedPageRange();
    const small = { ...TEXT.caption, size: 7 };
    const name = this.block(plant.name, this.fitted([plant.name], small, FOOTER_NAME_WIDTH));
    const source = this.block(`${REPORT_TITLES[report.type]} · ${this.dates} · Report ${report.id}`, small);
    const warning = this.block(this.lacksGlyphs ? NO_GLYPH_NOTE : '', {
      ...small,
      font: 'strong',
      colour: COLOURS.warn,
    });
    this.refersToCsv ||= this.lacksGlyphs;
    const y = PAGE.bottom + 16;
    for (let page = 0; page < count; page += 1) {
      this.doc.switchToPage(page);
      this.rule(y - 5);
      this.draw(name, PAGE.left, y);
      this.draw(source, PAGE.left, y + 10);
      this.draw(warning, PAGE.left, y + 20);
      this.draw(this.block(`Page ${page + 1} of ${count}`, small), PAGE.left, y, 'right');
    }
    this.doc.end();
    return buffer(this.doc);
  }

  private get dates(): string {
    const { periodStart, periodEnd } = this.subject.report;
    return periodStart === periodEnd ? periodStart : `${periodStart} to ${periodEnd}`;
  }
}
