import type { Account } from '@tikir/core/contract/accounts';
import type { Instance, TaskActionInput, TaskActionKind } from '@tikir/core/contract/instances';
import type { NewMember } from '@tikir/core/contract/members';
import type { InboxMessage, MessageKind } from '@tikir/core/contract/messages';
import type { NewTask, Task } from '@tikir/core/contract/tasks';
import type { NewWorkspace, Workspace } from '@tikir/core/contract/workspaces';
import { STAFF_PASSWORD } from '../logins';
import { Client } from './client';

/** A member of one workspace, calling the API as their app would. */
export class Person extends Client {
  /** Their member id. */
  readonly id: string;
  readonly token: string;
  readonly workspace: Workspace;

  constructor(url: string, token: string, workspace: Workspace, memberId: string) {
    super(url, { authorization: `Bearer ${token}`, 'x-workspace-id': workspace.id });
    this.id = memberId;
    this.token = token;
    this.workspace = workspace;
  }

  static async in(url: string, token: string, workspace: Workspace): Promise<Person> {
    const account: Account = await new Client(url, { authorization: `Bearer ${token}` }).get('/me');
    const membership = account.memberships.find((one) => one.workspace.id === workspace.id);
    if (!membership) throw new Error(`Not a member of ${workspace.name}`);
    return new Person(url, token, workspace, membership.member.id);
  }

  /** Signs an owner in and creates a workspace. */
  static async newOwner(
    url: string,
    settings: Partial<NewWorkspace> = {},
    identityToken = 'dev-owner-1',
  ): Promise<Person> {
    const { token } = await new Client(url).post('/auth/google', { identityToken });
    const workspace = await new Client(url, { authorization: `Bearer ${token}` }).post(
      '/workspaces',
      {
        name: 'Kadıköy Branch',
        timeZone: 'Europe/Istanbul',
        language: 'en',
        ...settings,
      },
    );
    return Person.in(url, token, workspace);
  }

  /** Adds a member and signs them in. */
  async addStaff(details: Omit<NewMember, 'password'> & { password?: string }): Promise<Person> {
    const login = { password: STAFF_PASSWORD, ...details };
    const member = await this.post('/members', login);
    const { token } = await this.post('/auth/staff', { ...login, workspaceId: this.workspace.id });
    return new Person(this.url, token, this.workspace, member.id);
  }

  addTask(people: Person[], task: Partial<NewTask> = {}): Promise<Task> {
    return this.post('/tasks', {
      title: 'Close the till',
      frequency: 'daily',
      assigneeIds: people.map((person) => person.id),
      ...task,
    });
  }

  /** Their own instances of the current periods. */
  today(): Promise<Instance[]> {
    return this.list(`/tasks/today?memberId=${this.id}`);
  }

  /** Their own instances that are due in a range, by due day. */
  async dueBetween(from: string, to: string): Promise<Instance[]> {
    const instances: Instance[] = await this.list(
      `/instances?from=${from}&to=${to}&memberId=${this.id}`,
    );
    return instances.sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  }

  async instance(title = 'Close the till'): Promise<Instance> {
    const found = (await this.today()).find((instance) => instance.title === title);
    if (!found) throw new Error(`"${title}" is not on today's list`);
    return found;
  }

  async tick(title = 'Close the till', note?: string): Promise<Instance> {
    return this.post(`/instances/${(await this.instance(title)).id}/complete`, { note });
  }

  /** Any other action on one of today's tasks, such as `unable` or `reply`. */
  async act(kind: TaskActionKind, body: TaskActionInput, title?: string): Promise<Instance> {
    return this.post(`/instances/${(await this.instance(title)).id}/${kind}`, body);
  }

  async inbox(kind?: MessageKind): Promise<InboxMessage[]> {
    const messages: InboxMessage[] = await this.list('/inbox');
    return messages.filter((message) => !kind || message.kind === kind);
  }
}
