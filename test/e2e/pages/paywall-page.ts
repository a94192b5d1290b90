import { AppPage } from './app-page';

export class PaywallPage extends AppPage {
  async buySubscription(): Promise<void> {
    await this.pressButton(/^Subscribe for/);
    await this.pressButton('Continue');
  }
}
