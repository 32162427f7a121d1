import axios from 'axios';
import { getServices, type MediaSource } from '../services';

export const REQUEST_TIMEOUT_MS = 15_000;

let accessToken: string | null = null;

export function setAccessToken(token: string | null): void {
  accessToken = token;
}

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use((config) => {
  config.baseURL = getServices().apiUrl;
  if (accessToken) config.headers.Authorization ??= `Bearer ${accessToken}`;
  return config;
});

/** Returns a player source for a media URL that came from the API. */
export function getMediaSource(url: string): MediaSource {
  return accessToken ? getServices().createMediaSource(url, accessToken) : { uri: url };
}
