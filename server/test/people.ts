import { PDFDocument } from 'pdf-lib';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import { uploadProcessedMedia } from './uploads';

export async function createPdf(text = 'Curriculum vitae'): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.addPage().drawText(text, { x: 60, y: 760, size: 16 });
  return Buffer.from(await document.save());
}

/** Uploads a PDF as the member's CV, and returns the URL of the served file. */
export async function uploadCv(
  server: Pick<TestServer, 'runQueuedJobs'>,
  member: ApiClient,
  pdf?: Uint8Array,
): Promise<string> {
  const cvKey = await uploadProcessedMedia(server, member, pdf ?? (await createPdf()));
  return (await member.patch('/me', { cvKey })).cvUrl;
}

export function createMembers(server: Pick<TestServer, 'createMember'>, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.createMember()));
}
