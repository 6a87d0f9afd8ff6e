@font-face {
  font-family: 'BarlowCondensed-SemiBold';
  src: url('../../src/assets/fonts/BarlowCondensed-SemiBold.ttf');
}
@font-face {
  font-family: 'NanumPen-Regular';
  src: url('../../src/assets/fonts/NanumPen-Regular.ttf');
}
@font-face {
  font-family: 'Pretendard-Bold';
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: 'Pretendard-ExtraBold';
  src: url('../../src/assets/fonts/Pretendard-ExtraBold.otf');
}
@font-face {
  font-family: 'Pretendard-Medium';
  src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #8a8d91;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  border-radius: 36px;
  word-break: keep-all;
}

/* A phone draws no focus outline or scroll bar. */
.phone input,
.phone textarea {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}

.picker {
  padding: 12px;
  border: 1px solid #8886;
  border-radius: 10px;
  background: none;
  font: 18px 'Pretendard-Medium';
}
.picker.dark {
  color-scheme: dark;
}

.panel {
  display: grid;
  gap: 12px;
  width: 220px;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
  font: 14px 'Pretendard-Medium';
}
.panel h2 {
  margin: 0;
  font: 16px 'Pretendard-Bold';
}
.panel p {
  margin: 0;
  color: #555;
}
.panel .select {
  display: grid;
  gap: 4px;
}
.panel button,
.panel select {
  padding: 8px;
  font: inherit;
}

/* At phone width the app fills the window. */
@media (max-width: 700px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .panel {
    display: none;
  }
}
