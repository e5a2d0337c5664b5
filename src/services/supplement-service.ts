import type { Supplement, SupplementInput } from '@/domain/supplements/supplement';
import { validateSupplement } from '@/domain/supplements/supplement-schema';
import { UserError } from '@/domain/user-error';
import { requireValid } from '@/domain/validation';
import * as supplementTable from '@/storage/supplement-table';

import type { ServiceContext } from './service-context';

export interface SupplementService {
  loadSupplements(): Promise<Supplement[]>;
  createSupplement(input: SupplementInput): Promise<Supplement>;
  updateSupplement(supplementId: string, input: SupplementInput): Promise<void>;
  deleteSupplement(supplementId: string): Promise<void>;
}

export function createSupplementService({
  database,
  device,
  createId,
  commitChange,
}: ServiceContext): SupplementService {
  function buildSupplement(id: string, input: SupplementInput, createdAt?: string): Supplement {
    const { name, servingsPerLog, ingredients } = requireValid(validateSupplement(input));
    const updatedAt = device.getNow().toISOString();
    return {
      id,
      name,
      servingsPerLog,
      ingredients: ingredients.map((ingredient) => ({
        ...ingredient,
        id: createId(),
        supplementId: id,
      })),
      createdAt: createdAt ?? updatedAt,
      updatedAt,
    };
  }

  return {
    loadSupplements: () => database.runTask(supplementTable.selectSupplements),

    createSupplement: (input) =>
      commitChange(['supplements'], async (connection) => {
        const supplement = buildSupplement(createId(), input);
        await supplementTable.insertSupplements(connection, [supplement]);
        return supplement;
      }),

    updateSupplement: (supplementId, input) =>
      commitChange(['supplements'], async (connection) => {
        const stored = await supplementTable.selectSupplement(connection, supplementId);
        if (!stored) throw new UserError('That supplement has been deleted.');
        await supplementTable.updateSupplement(
          connection,
          buildSupplement(supplementId, input, stored.createdAt),
        );
      }),

    deleteSupplement: (supplementId) =>
      commitChange(['supplements', 'entries', 'reminders'], (connection) =>
        supplementTable.deleteSupplement(connection, supplementId),
      ),
  };
}
