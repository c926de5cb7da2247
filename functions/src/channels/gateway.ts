import { stringify, type ParsedUrlQueryInput } from 'node:querystring';

import { needsUnicode, type DeliveryOutcome, type Language } from '@chukta/core';
import { escape, isNil, isPlainObject, mapValues, omitBy } from 'es-toolkit';
import { get, toString } from 'es-toolkit/compat';

import type { GatewayProfile } from './channel-config';
import { DeliveryError } from './delivery-error';
import { callProvider, classifyHttpStatus, type ProviderResponse } from './provider-request';

interface GatewayMessage {
  to?: string;
  text: string;
  /** Lets a voice gateway choose its speech synthesis. */
  language?: Language;
  /** The registered template's ID, its sender's entity ID and its values, where the regulator requires them. */
  templateId?: string;
  entityId?: string;
  variables?: string[];
  callbackUrl?: string;
  answerUrl?: string;
}

/** Returns the gateway's ID for the message, if it gives one. Throws a `DeliveryError` unless it was accepted. */
export async function sendGatewayMessage(
  profile: GatewayProfile,
  message: GatewayMessage,
  timeoutSeconds: number,
): Promise<string | null> {
  const { url, ...init } = buildRequest(profile, message);
  const response = await callProvider(url, init, timeoutSeconds);
  // A response body can repeat the text, with the account number, so no error quotes it.
  if (!response.isOk) throw new DeliveryError(classifyHttpStatus(response.status), `HTTP ${response.status}`);

  const { successCondition, messageIdPath, messageIdPattern } = profile;
  if (successCondition && !successCondition.pattern.test(readResponse(response, successCondition.path))) {
    throw new DeliveryError('refused-permanently', 'the response does not meet successCondition');
  }
  if (messageIdPattern) return messageIdPattern.exec(readResponse(response, messageIdPath))?.[1] ?? null;
  return (messageIdPath && readResponse(response, messageIdPath)) || null;
}

function readResponse({ text, json }: ProviderResponse, path: string | undefined): string {
  return path ? readField(json, path) : text;
}

/** Returns the value at `path`, such as `message_uuid[0]`, as text; empty when there is none. */
export function readField(fields: unknown, path: string): string {
  return toString(get(fields, path));
}

function buildRequest(profile: GatewayProfile, message: GatewayMessage): RequestInit & { url: string } {
  const { method, url, basicAuth, encoding } = profile;
  const templates = { ...profile.parameters, ...(needsUnicode(message.text) && profile.unicodeParameters) };
  const parameters = omitBy(
    mapValues(templates, (template) => fillPlaceholders(template, message)),
    (value) => isNil(value) || value === '',
  );
  const headers = new Headers(profile.headers);
  if (basicAuth) {
    headers.set(
      'authorization',
      `Basic ${Buffer.from(`${basicAuth.username}:${basicAuth.password}`).toString('base64')}`,
    );
  }

  const payload = encoding === 'json' ? JSON.stringify(parameters) : stringify(parameters as ParsedUrlQueryInput);
  if (encoding === 'query') return { method, headers, url: `${url}${url.includes('?') ? '&' : '?'}${payload}` };
  headers.set('content-type', encoding === 'json' ? 'application/json' : 'application/x-www-form-urlencoded');
  return { method, headers, url, body: payload };
}

/** Substitutes into each string of the JSON value `template`, in one pass and before any serialization. */
export function fillPlaceholders(template: unknown, message: GatewayMessage): unknown {
  if (Array.isArray(template)) return template.map((item) => fillPlaceholders(item, message));
  if (isPlainObject(template)) return mapValues(template, (value) => fillPlaceholders(value, message));
  if (typeof template !== 'string') return template;

  const values = {
    ...message,
    toDigits: message.to?.replace('+', ''),
    textXml: escape(message.text),
    textUtf16Hex: Buffer.from(message.text, 'utf16le').swap16().toString('hex'),
    variables: Object.fromEntries((message.variables ?? []).map((value, index) => [index + 1, value])),
  };
  return template.replace(/\{([\w.]+)\}/g, (_match, path: string) => readField(values, path));
}

/** Returns the outcome that a callback's `fields` report, or null for a status that the profile does not map. */
export function parseGatewayReport({ callback }: GatewayProfile, fields: unknown): DeliveryOutcome | null {
  if (!callback) return null;
  const reportedStatus = readField(fields, callback.statusField);
  const status = callback.statusMap[reportedStatus];
  if (status === 'Failed') return { status, error: 'undelivered', errorDetail: `status ${reportedStatus}` };
  return status === 'Delivered' ? { status } : null;
}
