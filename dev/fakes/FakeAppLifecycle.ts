import type { AppLifecycle } from '@/platform/deviceServices';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enterForeground(): void {
    this.listeners.forEach(listener => listener());
  }
}
