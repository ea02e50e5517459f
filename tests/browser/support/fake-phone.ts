// The native side of a phone, behind Capacitor's bridge, so that the real app runs in Chromium as it
// would on Android or iOS. Each behaviour follows the plugin's Kotlin, Java or Swift source.
// Plugins that are not listed here fall back to their web parts.

const IOS_REMINDER_LIMIT = 64;

function refusal(message, code?) {
  return { refusal: { message, code } };
}

function notificationPlugins(phone) {
  const android = phone.platform === 'android';
  const onAndroid = (method) => (options) =>
    android ? method(options) : refusal('not implemented', 'UNIMPLEMENTED');
  const ask = () => {
    phone.asked++;
    if (phone.permission === 'prompt') phone.permission = phone.answer;
    return { display: phone.permission };
  };

  return {
    LocalNotifications: {
      checkPermissions: () => ({ display: phone.permission }),
      requestPermissions: ask,
      getPending: () => ({ notifications: [...phone.reminders.values()] }),
      cancel({ notifications }) {
        if (!android && notifications.length === 0) return refusal('Must supply notifications');
        for (const { id } of notifications) phone.reminders.delete(id);
      },
      schedule({ notifications }) {
        if (android && phone.permission !== 'granted' && ask().display !== 'granted')
          return refusal('Notifications not enabled');
        if (
          android &&
          !phone.exactAlarms &&
          notifications.some((one) => one.isExactNotification !== false)
        )
          phone.opened.push('alarms');
        for (const one of notifications) {
          if (one.id !== (one.id | 0)) return refusal('The identifier should be a Java int');
          if (Date.parse(one.schedule.at) <= phone.now()) phone.fired.push(one);
          else if (
            android ||
            phone.reminders.has(one.id) ||
            phone.reminders.size < IOS_REMINDER_LIMIT
          )
            phone.reminders.set(one.id, one);
        }
      },
      createChannel: onAndroid(({ id, name }) => void (phone.channels[id] = name)),
      checkExactNotificationSetting: onAndroid(() => ({
        exact_alarm: phone.exactAlarms ? 'granted' : 'denied',
      })),
      changeExactNotificationSetting: onAndroid(() => {
        phone.opened.push('alarms');
        phone.exactAlarms = true;
      }),
    },
    FirebaseMessaging: {
      getToken: () =>
        phone.pushToken ? { token: phone.pushToken } : refusal('SERVICE_NOT_AVAILABLE'),
      deleteToken: () => void (phone.pushToken = `after-${phone.pushToken}`),
    },
  };
}

function otherPlugins(phone) {
  return {
    App: { minimizeApp: () => void phone.opened.push('home') },
    AppSettings: { open: ({ page }) => void phone.opened.push(page) },
    Camera: {
      takePhoto: () => refusal('Couldn’t take photo.', 'OS-PLUG-CAMR-0003'),
      getPhoto: (options) => phone.camera?.(options) ?? refusal('User denied access to camera'),
    },
    Haptics: {
      impact: ({ style }) => void phone.felt.push(style),
      notification: ({ type }) => void phone.felt.push(type),
    },
    Keyboard: { setAccessoryBarVisible: () => undefined },
    StatusBar: { setStyle: ({ style }) => void (phone.statusBar = style) },
  };
}

/** Runs in the page, before the app. */
function installBridge({ platform, headers }) {
  const listeners = [];
  // What Preferences could not write is gone with the process.
  if (location.origin !== 'null' && sessionStorage.written) {
    localStorage.clear();
    Object.assign(localStorage, JSON.parse(sessionStorage.written));
    delete sessionStorage.written;
  }
  window.phoneEvent = (name, data) =>
    listeners.filter((one) => one.name === name).forEach((one) => one.callback(data));
  // A WebView has no Web Push, which also keeps the messaging plugin's web part quiet.
  delete window.PushManager;
  window.CapacitorCustomPlatform = { name: platform };
  window.Capacitor = {
    PluginHeaders: headers,
    async nativePromise(plugin, method, options) {
      const result = await window.phoneCall(plugin, method, JSON.stringify(options ?? {}));
      if (result?.refusal) throw Object.assign(new Error(), result.refusal);
      return result;
    },
    nativeCallback(plugin, _addListener, { eventName }, callback) {
      listeners.push({ name: `${plugin}.${eventName}`, callback });
      void window.phoneListens(`${plugin}.${eventName}`).then((kept) => kept.forEach(callback));
    },
  };
}

/** Pass `install` as `open`'s `before`. Tests read and change the phone's fields. */
export function fakePhone(platform, clock, settings = {}) {
  const listening = new Map();
  const retained = new Map();
  const phone = {
    platform,
    now: clock.now,
    permission: 'granted',
    /** What she taps when the system asks. */
    answer: 'granted',
    asked: 0,
    exactAlarms: true,
    pushToken: 'phone-token',
    reminders: new Map(),
    /** Reminders that were set for the past, which a phone shows at once. */
    fired: [],
    channels: {},
    /** The system's screens that the app has opened. */
    opened: [],
    /** Its vibrations, in order. */
    felt: [],
    ...settings,

    /** The notification plugins keep an event until someone listens, as after a cold start. */
    async emit(name, data) {
      const page = listening.get(name);
      if (page) await page.evaluate(([name, data]) => window.phoneEvent(name, data), [name, data]);
      else retained.set(name, [...(retained.get(name) ?? []), data]);
    },
    tapPush: (link) =>
      phone.emit('FirebaseMessaging.notificationActionPerformed', {
        actionId: 'tap',
        notification: { id: '1', data: { link } },
      }),
    tapReminder: (notification) =>
      phone.emit('LocalNotifications.localNotificationActionPerformed', {
        actionId: 'tap',
        notification,
      }),
    /** Android closes the app behind its camera, and hands `getPhoto`'s shot to the next start. */
    restartWithShot(jpeg) {
      listening.clear();
      return phone.emit('App.appRestoredResult', {
        pluginId: 'Camera',
        methodName: 'getPhoto',
        success: true,
        data: { format: 'jpeg', base64String: jpeg.toString('base64') },
      });
    },
    /** Until the next start, files fail, while Preferences answer from memory and report nothing. */
    fillUp: (page) =>
      page.evaluate(() => {
        sessionStorage.written = JSON.stringify(localStorage);
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('No space left on device', 'QuotaExceededError');
        };
      }),
    resume: () => phone.emit('App.appStateChange', { isActive: true }),

    async install(context) {
      const plugins = { ...notificationPlugins(phone), ...otherPlugins(phone) };
      const headers = Object.entries(plugins).map(([name, methods]) => ({
        name,
        methods: [
          { name: 'addListener', rtype: 'callback' },
          ...Object.keys(methods).map((name) => ({ name, rtype: 'promise' })),
        ],
      }));
      await context.exposeFunction('phoneCall', (plugin, method, json) =>
        plugins[plugin][method](JSON.parse(json)),
      );
      await context.exposeBinding('phoneListens', ({ page }, name) => {
        listening.set(name, page);
        return retained.get(name)?.splice(0) ?? [];
      });
      await context.addInitScript(installBridge, { platform, headers });
    },
  };
  return phone;
}
