.watch-screen {
	width: 190px;
	height: 230px;
	overflow-y: auto;
	padding: 10px 8px;
	border: 4px solid #52525b;
	border-radius: 40px;
	background: #000;
	scrollbar-width: none;
}
.watch-screen > p {
	margin-top: 64px;
	text-align: center;
}
.watch-screen h3 {
	margin: 6px 10px 4px;
	text-transform: uppercase;
}
.watch-screen :is(h3, time) {
	color: #a1a1aa;
	font-size: 11px;
}
.watch-screen li {
	display: grid;
	margin-bottom: 4px;
	padding: 6px 10px;
	border-radius: 12px;
	background: #18181b;
	overflow-wrap: anywhere;
}
.watch-screen li > span {
	font:
		19px/1.3 DMSerifDisplay_400Regular,
		serif;
}
