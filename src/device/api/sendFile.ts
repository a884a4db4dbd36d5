import { File } from 'expo-file-system';
import type { SendFile } from './client';

export const sendFile: SendFile = ({ url, uri, headers, signal, onProgress }) =>
  new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // iOS's background session would wait in silence for a lost connection, while the user watches the bar.
    sessionType: 'foreground',
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
  });
