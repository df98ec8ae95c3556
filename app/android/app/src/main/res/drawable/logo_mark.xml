<!-- The paths of app/assets/logo.svg, scaled into an adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="21"
        android:translateY="21">
        <path
            android:name="hull"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M11 56h31.5l3.5-8h2.5v17h-32q-2.2 0-3.1-2z" />
        <path
            android:name="mainDeck"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M15 54.5v-7q0-1 1-1h23.5q1 0 1 1v7zM19 49v3h3.5v-3zM26 49v3h3.5v-3zM33 49v3h3.5v-3z" />
        <path
            android:name="upperDeck"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M25.5 45v-5.5q0-1 1-1h12q1 0 1 1v5.5z" />
        <path
            android:name="stack"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M18 45l-1.2-9h5l1.2 9zM16.6 34.7l-0.3-2.2h5l0.3 2.2z" />
        <path
            android:name="pilothouse"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M26.5 37l-1.2-9.5h-0.8a1.25 1.25 0 0 1 0-2.5h5.2v-5a0.8 0.8 0 0 1 1.6 0v5h11.7a1.25 1.25 0 0 1 0 2.5h-1l-2.3 9.5zM27.8 29l0.5 4.2h4v-4.2zM33.8 29v4.2h4.6l1-4.2z" />
        <path
            android:name="barge"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M50.5 55h39.5v2.5q-4 7.5-11 7.5h-28.5z" />
        <path
            android:name="cargoCovers"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M53 53.5l1.6-5h8.4v5zM64.4 53.5v-5h10.2v5zM76 53.5v-5h8.4l1.6 5z" />
        <path
            android:name="water"
            android:pathData="M12 71.5q4.75-3.2 9.5 0t9.5 0t9.5 0t9.5 0t9.5 0t9.5 0t9.5 0t9.5 0M31 79q4.75-3.2 9.5 0t9.5 0t9.5 0t9.5 0"
            android:strokeColor="#9CC4F5"
            android:strokeLineCap="round"
            android:strokeWidth="2.8" />
    </group>
</vector>
