import type { List } from '@tikir/core/contract/common';
import type { AddTemplate, Template } from '@tikir/core/contract/library';
import type { Task } from '@tikir/core/contract/tasks';
import type { Language } from '@tikir/core/languages';
import { api, reading, writing, type Creation } from './api';

export const { useTemplatesQuery, useAddTemplateMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    templates: build.query<List<Template>, Language>(
      reading((locale) => ({ url: '/templates', params: { locale } })),
    ),
    addTemplate: build.mutation<List<Task>, Creation<AddTemplate & { id: string }>>(
      writing(({ id, actionId, ...body }) => ({
        method: 'POST',
        url: `/templates/${id}/add`,
        body,
        actionId,
      })),
    ),
  }),
});
