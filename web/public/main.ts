import 'virtual:colors.css';
import './styles/base.css';
import './styles/layout.css';
import './styles/controls.css';
import './styles/notice.css';
import './styles/send.css';
import './styles/conversation.css';
import './styles/sent.css';
import './styles/home.css';
import './styles/legal.css';

import {initializeDeletionPage} from './pages/deletionPage';
import {initializeReplyPage} from './pages/replyPage';
import {initializeSendPage} from './pages/sendPage';
import {initializeSentPage} from './pages/sentPage';

const PAGE_INITIALIZERS: Record<string, () => void> = {
  deletion: initializeDeletionPage,
  reply: initializeReplyPage,
  send: initializeSendPage,
  sent: initializeSentPage,
};

PAGE_INITIALIZERS[document.body.dataset.page ?? '']?.();
