{# A laptop that shows a code, and a phone that has read it. #}
<svg class="illustration" viewBox="0 0 400 220" aria-hidden="true">
  <rect class="sheet" x="30" y="8" width="270" height="176" rx="14" />
  <rect class="sheet" x="4" y="184" width="322" height="16" rx="8" />
  <rect class="tint" x="54" y="46" width="100" height="100" rx="12" />
  <path class="outline" d="M72 64h22v22H72zM114 64h22v22h-22zM72 106h22v22H72zM114 106h8v10h14v12h-22M136 106h.1" />
  <rect class="accent" x="172" y="60" width="70" height="10" rx="5" />
  <path class="lines" d="M176 90h60M176 108h44M176 126h54" />
  <rect class="sheet" x="268" y="38" width="104" height="178" rx="18" />
  <path class="lines" d="M308 52h24M290 164h60M298 182h44" />
  <circle class="success-tint" cx="320" cy="110" r="30" />
  <path class="success-mark" d="m307 111 9 9 18-19" />
</svg>
