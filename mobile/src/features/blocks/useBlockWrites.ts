import { useApi, useCreateResource } from '@/api';
import type { ApiSchema, Block } from '@/api/types';
import { useWrite } from '@/sync';

export type BlockFields = ApiSchema<'CreateBlockRequest'>;

interface BlockWrites {
  createBlock: (block: BlockFields) => Promise<Block>;
  updateBlock: (block: BlockFields) => Promise<Block>;
  deleteBlock: (blockId: string) => Promise<unknown>;
}

export function useBlockWrites(): BlockWrites {
  const api = useApi();
  const createResource = useCreateResource();

  function patchBlock({ id, ...body }: BlockFields): Promise<Block> {
    return api.patch('/blocks/{id}', { path: { id }, body });
  }

  const creation = useWrite({
    mutationFn: (body: BlockFields) =>
      createResource({
        id: body.id,
        create: () => api.post('/blocks', { body }),
        reconcile: () => patchBlock(body),
      }),
    getChanges: (block) => ({ blocks: [block] }),
  });
  const update = useWrite({
    mutationFn: patchBlock,
    getChanges: (block) => ({ blocks: [block] }),
  });
  const deletion = useWrite({
    mutationFn: (id: string) => api.delete('/blocks/{id}', { path: { id } }),
    getChanges: (_, id) => ({ deletions: [{ type: 'block', id }] }),
  });
  return {
    createBlock: creation.mutateAsync,
    updateBlock: update.mutateAsync,
    deleteBlock: deletion.mutateAsync,
  };
}
