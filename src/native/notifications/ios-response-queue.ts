import { Directory, File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { Device } from '@/services/ports/device';
import type { NotificationResponse, ResponseQueue } from '@/services/ports/notification-scheduler';

import { parseActionIdentifier } from './action-identifier';

// ModicumAppDelegateSubscriber.swift writes one record per tap into this directory.
const DIRECTORY_NAME = 'NotificationResponses';
const recordSchema = z.object({
  identifier: z.string(),
  actionIdentifier: z.string(),
  deliveredAtSeconds: z.number(),
  respondedAtSeconds: z.number(),
  utcOffsetSeconds: z.number(),
});

function toTimestamp(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}

function parseResponse(fileName: string, text: string): NotificationResponse {
  const record = recordSchema.parse(JSON.parse(text));
  return {
    queueId: fileName,
    identifier: record.identifier,
    action: parseActionIdentifier(record.actionIdentifier),
    deliveredAt: toTimestamp(record.deliveredAtSeconds),
    respondedAt: toTimestamp(record.respondedAtSeconds),
    dayKey: toTimestamp(record.respondedAtSeconds + record.utcOffsetSeconds).slice(0, 10),
  };
}

/** The files are the only input, because expo-notifications holds a response only in memory. */
export function createIosResponseQueue(device: Device): ResponseQueue {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);

  function listFiles(): File[] {
    if (!directory.exists) return [];
    // An atomic write in progress has a temporary name with another extension.
    return directory
      .list()
      .filter((item): item is File => item instanceof File && item.name.endsWith('.json'));
  }

  return {
    async listResponses() {
      const responses: NotificationResponse[] = [];
      for (const file of listFiles()) {
        // Outside the try block: a read error is transient and must not delete the file.
        const text = await file.text();
        try {
          responses.push(parseResponse(file.name, text));
        } catch (error) {
          device.reportError(error);
          file.delete();
        }
      }
      return responses.sort(
        (first, second) => Date.parse(first.respondedAt) - Date.parse(second.respondedAt),
      );
    },

    acknowledgeResponse: async (fileName) => new File(directory, fileName).delete(),

    setResponseListener(listener) {
      Notifications.addNotificationResponseReceivedListener(() => void listener());
      // The event for a tap that launched the app was emitted before JavaScript started.
      void listener();
    },
  };
}
