import { useApi } from '@/api';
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
  const creation = useWrite({
    mutationFn: (body: BlockFields) => api.post('/blocks', { body }),
    getChanges: (block) => ({ blocks: [block] }),
  });
  const update = useWrite({
    mutationFn: ({ id, ...body }: BlockFields) => api.patch('/blocks/{id}', { path: { id }, body }),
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
