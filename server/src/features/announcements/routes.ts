import {
  announcementDetailsSchema,
  announcementSchema,
  announcementsQuerySchema,
  newAnnouncementSchema,
  unreadAnnouncementsSchema,
} from '@tikir/core/contract/announcements';
import { idParamsSchema, listOf } from '@tikir/core/contract/common';
import type { Services } from '../../context/services';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { findAnnouncement } from './findAnnouncement';
import { listAnnouncements, listUnreadAnnouncements } from './listAnnouncements';
import { markAnnouncementRead } from './markAnnouncementRead';
import { postAnnouncement } from './postAnnouncement';
import { withdrawAnnouncement } from './withdrawAnnouncement';

export function announcementRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/announcements', {
    config: { access: 'member' },
    schema: {
      querystring: announcementsQuerySchema,
      response: { 200: listOf(announcementSchema) },
    },
    handler: ({ caller, query }) => listAnnouncements(db, caller, query.cursor),
  });

  api.get('/announcements/unread', {
    config: { access: 'member' },
    schema: { response: { 200: unreadAnnouncementsSchema } },
    handler: ({ caller }) => listUnreadAnnouncements(db, caller),
  });

  api.post('/announcements', {
    config: { access: 'manager' },
    schema: { body: newAnnouncementSchema, response: { 200: announcementDetailsSchema } },
    handler: (request) =>
      createOnce(db, request, (trx) =>
        postAnnouncement({ ...services, db: trx }, request.caller, request.body),
      ),
  });

  api.get('/announcements/:id', {
    config: { access: 'member' },
    schema: { params: idParamsSchema, response: { 200: announcementDetailsSchema } },
    handler: ({ caller, params }) => findAnnouncement(db, caller, params.id),
  });

  api.delete('/announcements/:id', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, response: { 200: announcementSchema } },
    handler: ({ caller, params }) => withdrawAnnouncement(db, caller, params.id),
  });

  api.post('/announcements/:id/read', {
    config: { access: 'member' },
    schema: { params: idParamsSchema, response: { 200: announcementDetailsSchema } },
    handler: ({ caller, params }) => markAnnouncementRead(db, caller, params.id),
  });
}
